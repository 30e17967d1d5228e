import type { ReactElement } from 'react';

import { OfflineBanner } from '../../../components/data/OfflineBanner';
import { useDiscardGuard } from '../../../components/forms';
import { Screen, StackHeader } from '../../../components/navigation';
import { Notice } from '../../../components/ui';
import type { Order } from '../../../hooks/queries/orders';

import { GoodsSection } from './GoodsSection';
import { NotesSection } from './NotesSection';
import { RecipientSection } from './RecipientSection';
import { SubmitOrderButton } from './SubmitOrderButton';
import { WindowSection } from './WindowSection';
import { type OrderFormOptions, useOrderForm } from './useOrderForm';

type PrefilledOrderFormProps = OrderFormOptions & {
  title: string;
  notice: string;
  submitLabel: string;
  onSaved: (order: Order) => void;
};

/** The form of an existing order. The window comes first, since it is what usually changes. */
export function PrefilledOrderForm({
  title,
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
      header={<StackHeader title={title} />}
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
      <WindowSection control={form.control} timeZone={options.timeZone} />
      <RecipientSection form={form} />
      <GoodsSection control={form.control} />
      <NotesSection control={form.control} />
    </Screen>
  );
}
