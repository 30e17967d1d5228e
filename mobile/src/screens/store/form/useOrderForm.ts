import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Order, OrderRequest } from '../../../hooks/queries/orders';
import type { ApiMutation } from '../../../hooks/useApiMutation';
import { setFormErrors } from '../../../services/formErrors';

import {
  createOrderSchema,
  FIELD_NAMES,
  type OrderFormOutput,
  type OrderFormValues,
  toOrderRequest,
} from './orderSchema';

export type OrderForm = UseFormReturn<OrderFormValues, unknown, OrderFormOutput>;

export type OrderFormOptions = {
  defaultValues: OrderFormValues;
  timeZone: string;
  mutation: ApiMutation<Order, OrderRequest>;
};

type OrderFormControl = {
  form: OrderForm;
  /** A refusal keeps the values and shows each error beside its field. */
  submit: (onSuccess: (order: Order) => void) => void;
};

export function useOrderForm({
  defaultValues,
  timeZone,
  mutation,
}: OrderFormOptions): OrderFormControl {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, resolver: zodResolver(createOrderSchema(t, timeZone)) });

  function submit(onSuccess: (order: Order) => void): void {
    void form.handleSubmit((values) =>
      mutation.mutate(toOrderRequest(values, timeZone), {
        onSuccess,
        onError: (error) => setFormErrors(form, error, FIELD_NAMES),
      }),
    )();
  }

  return { form, submit };
}
