import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Position } from '../../map/types';

export type AddressValue = {
  address: string;
  postalCode: string;
  town: string;
  pin: Position | null;
};

export type AddressRequest = Omit<AddressValue, 'pin'> & Partial<Position>;

export const EMPTY_ADDRESS: AddressValue = { address: '', postalCode: '', town: '', pin: null };
export const MAX_STREET_LENGTH = 200;
export const MAX_TOWN_LENGTH = 100;
export const POSTAL_CODE_LENGTH = 5;

export function createAddressSchema(
  t: TFunction,
  { isStreetRequired }: { isStreetRequired: boolean },
): z.ZodType<AddressValue, AddressValue> {
  return z.object({
    address: z
      .string()
      .trim()
      .min(isStreetRequired ? 1 : 0, t('map.address.streetRequired')),
    postalCode: z.string().refine(isCompletePostalCode, t('map.address.postalCodeInvalid')),
    town: z.string().trim().min(1, t('map.address.townRequired')),
    pin: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  });
}

export function isCompletePostalCode(text: string): boolean {
  return /^\d{5}$/.test(text);
}

export function toAddressRequest({ pin, ...address }: AddressValue): AddressRequest {
  return { ...address, ...pin };
}
