import type { ReactElement, ReactNode } from 'react';

import { OfflineBanner } from '../../../components/data/OfflineBanner';
import { useDiscardGuard } from '../../../components/forms';
import { Screen } from '../../../components/navigation';
import { Notice } from '../../../components/ui';
import type { Order } from '../../../hooks/queries/orders';

import { OrderFields } from './OrderFields';
import { SubmitOrderButton } from './SubmitOrderButton';
import { type OrderFormOptions, useOrderForm } from './useOrderForm';

type PrefilledOrderFormProps = OrderFormOptions & {
  header: ReactNode;
  notice: string;
  submitLabel: string;
  onSaved: (order: Order) => void;
};

/** The form of an existing order, which asks before its changes are discarded. */
export function PrefilledOrderForm({
  header,
  notice,
  submitLabel,
  onSaved,
  ...options
}: PrefilledOrderFormProps): ReactElement {
  const { form, submit } = useOrderForm(options);
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  function leaveForm(order: Order): void {
    allowLeave();
    onSaved(order);
  }

  return (
    <Screen
      header={header}
      banner={<OfflineBanner />}
      footer={
        <SubmitOrderButton
          control={form.control}
          label={submitLabel}
          loading={options.mutation.isPending}
          onPress={() => submit(leaveForm)}
        />
      }
    >
      <Notice message={notice} />
      <OrderFields form={form} timeZone={options.timeZone} />
    </Screen>
  );
}
