import { type Account, createAccount, generateEmail } from './accounts';
import { callApi } from './api';

export type Position = { lat: number; lon: number };

export type Town = Position & { postalCode: string; town: string };

/** Two neighbouring towns. `centre` is at least 25 km from the centre of every other area. */
export type Area = { centre: Town; dropOff: Town };

export type Store = Town & { id: string; name: string; area: Area; staff: Account };

type StoreFields = {
  name?: string;
  category?: 'independent' | 'specialist' | 'supermarket';
  language?: 'en' | 'fr';
  /** Defaults to a new area. */
  area?: Area;
};

/** The centre of the demo data. */
export const NANTES: Town = { postalCode: '44000', town: 'Nantes', lat: 47.2184, lon: -1.5536 };

export function allocateArea(): Promise<Area> {
  return callApi<Area>('POST', '/e2e/areas');
}

/** Creates a store with one staff member at the centre of its area. */
export async function createStore({ area, ...fields }: StoreFields = {}): Promise<Store> {
  const storeArea = area ?? (await allocateArea());
  const body = {
    name: 'Marché Bellevue',
    category: 'supermarket',
    address: '12 rue du Marché',
    language: 'en',
    ...storeArea.centre,
    ...fields,
  };
  const { id } = await callApi<{ id: string }>('POST', '/e2e/stores', { body });
  const staff = await createAccount({
    role: 'retailer_staff',
    firstName: 'Sam',
    email: generateEmail('sam'),
    storeId: id,
  });
  return { id, name: body.name, ...storeArea.centre, area: storeArea, staff };
}
