export function AgentThreadScreen(): null {
  return null;
}
