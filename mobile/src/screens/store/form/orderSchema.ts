import type { TFunction } from 'i18next';
import { z } from 'zod';

import { amountSchema } from '../../../components/forms';
import {
  createAddressSchema,
  EMPTY_ADDRESS,
  toAddressRequest,
} from '../../../components/forms/address/addressSchema';
import type { Order, OrderRequest } from '../../../hooks/queries/orders';
import { formatAmountInput, formatMoney } from '../../../utils/money';
import { formatPhone } from '../../../utils/phone';
import { DEFAULT_TIP_CENTS, MAX_TIP_CENTS, MAX_WINDOW_HOURS, MIN_TIP_CENTS } from '../orderLimits';

import { EMPTY_WINDOW, isWindowComplete, toTimeWindow, toWindowValue } from './windows';

const MS_PER_HOUR = 3_600_000;

export const WEIGHT_CLASSES = ['light', 'medium', 'heavy'] as const;

/** The form's names for the API's fields, where they differ. */
export const FIELD_NAMES = {
  address: 'dropOff.address',
  postalCode: 'dropOff.postalCode',
  town: 'dropOff.town',
  lat: 'dropOff.pin',
  lon: 'dropOff.pin',
  windowStart: 'window.start',
  windowEnd: 'window.end',
  tipCents: 'tip',
} as const;

export function createOrderSchema(t: TFunction, timeZone: string) {
  const requiredText = z.string().trim().min(1, t('common.form.required'));
  const tipRange = t('store.form.errors.tipRange', {
    min: formatMoney(MIN_TIP_CENTS),
    max: formatMoney(MAX_TIP_CENTS),
  });
  const windowSchema = z
    .object({ date: z.string(), start: z.string(), end: z.string() })
    .superRefine((value, context) => {
      if (!isWindowComplete(value)) {
        const path = [value.start ? 'end' : 'start'];
        context.addIssue({ code: 'custom', path, message: t('store.form.errors.window') });
        return;
      }
      const { windowStart, windowEnd } = toTimeWindow(value, timeZone);
      if (Date.parse(windowEnd) - Date.parse(windowStart) > MAX_WINDOW_HOURS * MS_PER_HOUR) {
        const message = t('store.form.errors.windowLength', { hours: MAX_WINDOW_HOURS });
        context.addIssue({ code: 'custom', path: ['end'], message });
      }
    });

  return z.object({
    orderRef: requiredText,
    recipientName: requiredText,
    recipientPhone: requiredText,
    dropOff: createAddressSchema(t, { isStreetRequired: true }),
    window: windowSchema,
    bags: z.number(),
    weightClass: z.enum(WEIGHT_CLASSES),
    tip: amountSchema.pipe(z.number().min(MIN_TIP_CENTS, tipRange).max(MAX_TIP_CENTS, tipRange)),
    retailerNotes: z.string(),
    accessNotes: z.string(),
    requiresAgeCheck: z.boolean(),
  });
}

export type OrderFormValues = z.input<ReturnType<typeof createOrderSchema>>;
export type OrderFormOutput = z.output<ReturnType<typeof createOrderSchema>>;

export function buildEmptyValues(): OrderFormValues {
  return {
    orderRef: '',
    recipientName: '',
    recipientPhone: '',
    dropOff: EMPTY_ADDRESS,
    window: EMPTY_WINDOW,
    bags: 1,
    weightClass: 'medium',
    tip: formatAmountInput(DEFAULT_TIP_CENTS),
    retailerNotes: '',
    accessNotes: '',
    requiresAgeCheck: false,
  };
}

export function toFormValues(order: Order): OrderFormValues {
  const { address, postalCode, town, pin } = order;
  return {
    orderRef: order.orderRef,
    recipientName: order.recipientName,
    recipientPhone: formatPhone(order.recipientPhone),
    dropOff: { address, postalCode, town, pin },
    window: toWindowValue(order, order.timeZone),
    bags: order.bags,
    weightClass: order.weightClass,
    tip: formatAmountInput(order.tipCents),
    retailerNotes: order.retailerNotes,
    accessNotes: order.accessNotes,
    requiresAgeCheck: order.requiresAgeCheck,
  };
}

export function toOrderRequest(
  { dropOff, window, tip, ...fields }: OrderFormOutput,
  timeZone: string,
): OrderRequest {
  return {
    ...fields,
    ...toAddressRequest(dropOff),
    ...toTimeWindow(window, timeZone),
    tipCents: tip,
  };
}
