import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSharingCard } from '../../components/cards/LocationSharingCard';
import { Button, Notice } from '../../components/ui';

import { DropOffCard } from './DropOffCard';
import { RecipientCard } from './RecipientCard';
import { StepLayout } from './StepLayout';
import type { StepProps } from './types';

export function DriveStep({
  delivery,
  onArrive,
}: StepProps & { onArrive: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StepLayout
      delivery={delivery}
      step="drive"
      mainAction={<Button label={t('deliveries.drive.arrived')} onPress={onArrive} />}
    >
      <RecipientCard recipient={delivery.recipient} />
      <LocationSharingCard />
      <DropOffCard delivery={delivery} />
      {delivery.retailerNotes ? <Notice message={delivery.retailerNotes} /> : null}
    </StepLayout>
  );
}
