import type { Account } from './accounts';
import { callApi } from './api';
import { createWindow } from './orders';
import type { Area } from './stores';

type RouteOptions = { deliverer: Account; area: Area; name?: string };

/** Saves a daily route that matches the default orders of the stores in `area`. */
export function createRoute(options: RouteOptions): Promise<{ id: string; name: string }> {
  const { deliverer, area, name = 'Commute' } = options;
  const departTime = new Date(createWindow(2).windowStart).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: 'Europe/Paris',
  });
  return callApi('POST', '/routes', {
    account: deliverer,
    body: { name, start: area.centre, end: area.dropOff, days: [0, 1, 2, 3, 4, 5, 6], departTime },
  });
}
