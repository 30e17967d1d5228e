import type { PropsWithChildren, ReactElement } from 'react';

import { OfflineBanner } from '../data/OfflineBanner';
import { Screen, StackHeader } from '../navigation';
import { Button, Notice } from '../ui';

type FormScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** An error that belongs to no field. It is shown above the submit button. */
  error?: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}>;

export function FormScreen({
  title,
  subtitle,
  onBack,
  error,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: FormScreenProps): ReactElement {
  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} onBack={onBack} />}
      banner={<OfflineBanner />}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
