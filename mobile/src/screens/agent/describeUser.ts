import { i18n } from '../../locales/i18n';
import type { Schema } from '../../services/api';

/** "Deliverer", or the name of the store where the user works. */
export function describeUser(user: Pick<Schema<'AgentUserSummary'>, 'role' | 'storeName'>): string {
  if (user.role === 'deliverer') return i18n.t('agent.role.deliverer');
  return user.storeName ?? i18n.t('agent.role.staff');
}
