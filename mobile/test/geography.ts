import type { Route } from '../src/hooks/queries/routes';
import type { TownSuggestion } from '../src/hooks/queries/towns';

import { buildPage, mockApi } from './mockApi';

const TOWNS: TownSuggestion[] = [
  { postalCode: '44000', name: 'Nantes', lat: 47.2172, lon: -1.5534, needsPin: true },
  { postalCode: '44880', name: 'Sautron', lat: 47.263, lon: -1.671, needsPin: false },
  { postalCode: '44360', name: 'Cordemais', lat: 47.29, lon: -1.877, needsPin: false },
  { postalCode: '44360', name: 'Vigneux-de-Bretagne', lat: 47.326, lon: -1.737, needsPin: false },
  { postalCode: '06240', name: 'Beausoleil', lat: 43.742, lon: 7.424, needsPin: false },
];

/** Answers `GET /towns` from a few towns, by the start of their code or name. */
export function mockTownSuggestions(): void {
  mockApi.onGet('/towns').reply(({ params: { query } }) => {
    const towns = TOWNS.filter(
      ({ postalCode, name }) => postalCode.startsWith(query) || name.startsWith(query),
    );
    return [200, buildPage(towns)];
  });
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: 'route-1',
    name: 'Work → home',
    start: { address: '', postalCode: '44000', town: 'Nantes', lat: 47.2, lon: -1.5, hasPin: true },
    end: { address: '', postalCode: '44880', town: 'Sautron', lat: 47.3, lon: -1.7, hasPin: false },
    polyline: '',
    days: [0, 1, 2, 3, 4],
    departTime: '17:30',
    alertsEnabled: true,
    ...overrides,
  };
}
