function addStyleRule(rule: string): void {
  const style = document.createElement('style');
  style.textContent = rule;
  document.head.append(style);
}

/** Overrides the CSS insets that react-native-safe-area-context measures in a browser. */
export function applySafeAreaInsets({ top, bottom }: { top: number; bottom: number }): void {
  addStyleRule(`[style*="safe-area-inset"] { padding: ${top}px 0 ${bottom}px !important; }`);
}

/** react-native-web ignores `thumbColor` while a switch is on. */
export function applySwitchThumbColor(): void {
  addStyleRule('div:has(> [role="switch"]) > div:nth-child(2) { background: #fff !important; }');
}
