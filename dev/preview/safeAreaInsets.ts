/** Overrides the CSS insets that react-native-safe-area-context measures in a browser. */
export function applySafeAreaInsets({ top, bottom }: { top: number; bottom: number }): void {
  const style = document.createElement('style');
  style.textContent = `[style*="safe-area-inset"] { padding: ${top}px 0 ${bottom}px !important; }`;
  document.head.append(style);
}
