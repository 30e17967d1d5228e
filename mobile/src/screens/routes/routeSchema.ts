import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  createAddressSchema,
  EMPTY_ADDRESS,
  toAddressRequest,
  type AddressValue,
} from '../../components/forms/address/addressSchema';
import type { Route, RouteRequest } from '../../hooks/queries/routes';

export type RouteValues = {
  name: string;
  start: AddressValue;
  end: AddressValue;
  days: number[];
  departTime: string;
  alertsEnabled: boolean;
};

export const MAX_NAME_LENGTH = 40;

export const NEW_ROUTE: RouteValues = {
  name: '',
  start: EMPTY_ADDRESS,
  end: EMPTY_ADDRESS,
  days: [0, 1, 2, 3, 4],
  departTime: '',
  alertsEnabled: true,
};

export function createRouteSchema(t: TFunction): z.ZodType<RouteValues, RouteValues> {
  const addressSchema = createAddressSchema(t, { isStreetRequired: false });
  return z.object({
    name: z.string().trim().min(1, t('routes.form.nameRequired')),
    start: addressSchema,
    end: addressSchema,
    days: z.array(z.number()).min(1, t('routes.form.daysRequired')),
    departTime: z.string().min(1, t('routes.form.departTimeRequired')),
    alertsEnabled: z.boolean(),
  });
}

export function toRouteValues(route: Route): RouteValues {
  const { name, start, end, days, departTime, alertsEnabled } = route;
  return {
    name,
    start: toAddressValue(start),
    end: toAddressValue(end),
    days,
    departTime,
    alertsEnabled,
  };
}

export function toRouteRequest({ start, end, ...values }: RouteValues): RouteRequest {
  return { ...values, start: toAddressRequest(start), end: toAddressRequest(end) };
}

function toAddressValue({ hasPin, lat, lon, ...address }: Route['start']): AddressValue {
  return { ...address, pin: hasPin ? { lat, lon } : null };
}
