import type { TFunction } from 'i18next';

import type { App } from './app';
import type { Store } from './stores';

/** Opens Active delivery for the deliverer's only order of `store`, from My deliveries. */
export async function openActiveDelivery(
  app: App,
  t: TFunction,
  { store, tab }: { store: Store; tab: 'in_progress' | 'upcoming' },
): Promise<void> {
  await app.getByRole('tab', { name: t('shell.tabs.deliveries') }).click();
  await app.getByRole('tab', { name: t(`deliveries.mine.tabs.${tab}`) }).click();
  await app.getByText(store.name, { exact: true }).click();
}
