import { capture, createDeliverer, createOrder, createStore, expect, test } from '../support';
import { openActiveDelivery } from '../support/deliveries';

const OUTCOMES = [
  { permission: 'undetermined', textKey: 'on', name: 'location-sharing-on' },
  { permission: 'denied', textKey: 'permissionMissing', name: 'location-sharing-denied' },
] as const;

for (const { permission, textKey, name } of OUTCOMES) {
  test(`location sharing with the permission ${permission}`, async ({ openApp, t }) => {
    const store = await createStore();
    const deliverer = await createDeliverer();
    await createOrder({ store, deliverer, status: 'collected' });
    const permissions = { backgroundLocation: permission };
    const app = await openApp({ account: deliverer, position: store, permissions });
    await openActiveDelivery(app, t, { store, tab: 'in_progress' });

    await app.getByRole('switch', { name: t('shell.locationSharing.title') }).click();
    if (permission === 'undetermined') await capture(app, 'location-sharing-disclosure');
    await app.getButton(t('shell.locationSharing.continue')).click();

    await expect(app.getByText(t(`shell.locationSharing.${textKey}`))).toBeInViewport();
    await capture(app, name);
  });
}
