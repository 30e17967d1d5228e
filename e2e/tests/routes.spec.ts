import { allocateArea, createDeliverer, createRoute, expect, test } from '../support';

test('the add button is absent with 6 saved routes', async ({ openApp }) => {
  const deliverer = await createDeliverer();
  const area = await allocateArea();
  await Promise.all(Array.from({ length: 6 }, () => createRoute({ deliverer, area })));
  const app = await openApp({ account: deliverer });

  await app.getByRole('tab', { name: 'Routes' }).click();

  await expect(app.getByText('6 of 6 routes saved')).toBeVisible();
  await expect(app.getButton('Add a route')).toHaveCount(0);
});

test('a deliverer saves a route with a pin and a chosen town', async ({ openApp }) => {
  const app = await openApp({ account: await createDeliverer() });
  await app.getByRole('tab', { name: 'Routes' }).click();
  await app.getButton('Add a route').click();

  await app.getByLabel('Route name').fill('Commute');
  await app.getByLabel('Postal code').first().fill('44000');
  await app.getByText('Place a pin on the map').click();
  await app.getByLabel('Map of Nantes').click({ position: { x: 150, y: 200 } });
  await app.getButton('Use this spot').click();
  await app.getByLabel('Postal code').last().fill('44360');
  await app.getButton('Cordemais').click();
  await app.getButton(/^Departure time/).click();
  await app.getByLabel('Picker value').fill('08:15');
  await app.getButton('Confirm').click();
  await app.getButton('Save route').click();

  await expect(app.getByText('Nantes → Cordemais · leaves at 08:15')).toBeVisible();
  await app.getButton('Edit Commute').click();
  await expect(app.getByText('Pin placed')).toBeVisible();
});

test('saving scrolls to the error of a field that has no text input', async ({ openApp }) => {
  const app = await openApp({ account: await createDeliverer() });
  await app.getByRole('tab', { name: 'Routes' }).click();
  await app.getButton('Add a route').click();
  await app.getByLabel('Postal code').first().fill('44880');
  await app.getByLabel('Postal code').last().fill('44000');
  await expect(app.getByLabel('Town', { exact: true }).last()).toHaveValue('Nantes');
  await app.getByLabel('Route name').fill('Commute');

  await app.getButton('Save route').click();

  await expect(app.getByText('Choose your departure time.')).toBeInViewport();
});
