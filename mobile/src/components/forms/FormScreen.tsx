import type { PropsWithChildren, ReactElement } from 'react';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { OfflineBanner } from '../data/OfflineBanner';
import { Screen, StackHeader } from '../navigation';
import { Button, Notice } from '../ui';

type FormScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Replaces going back, for the header's button and Android's. */
  onBack?: () => void;
  /** An error that belongs to no field. It is shown above the submit button. */
  error?: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  isSubmitDisabled?: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
}>;

export function FormScreen({
  title,
  subtitle,
  onBack,
  error,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  isSubmitting,
  onSubmit,
  children,
}: FormScreenProps): ReactElement {
  useAndroidBack(onBack);
  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} onBack={onBack} />}
      banner={<OfflineBanner />}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <Button
            label={submitLabel}
            variant={submitVariant}
            disabled={isSubmitDisabled}
            loading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
