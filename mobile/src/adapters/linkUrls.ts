export function buildCallUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

/** On Android a `geo:` URL lets the user choose among the installed maps apps. */
export function buildNavigationUrl(address: string, platform: 'ios' | 'android'): string {
  const destination = encodeURIComponent(address);
  return platform === 'ios' ? `maps://?daddr=${destination}&dirflg=d` : `geo:0,0?q=${destination}`;
}
