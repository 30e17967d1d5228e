import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSharingCard } from '../../components/cards/LocationSharingCard';
import { Button, Card, EmptyState } from '../../components/ui';

import { RecipientCard } from './RecipientCard';
import { StepLayout } from './StepLayout';
import type { StepProps } from './types';

export function LockedStep({ delivery }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StepLayout
      delivery={delivery}
      step="handOver"
      mainAction={
        <Button
          icon={MessageCircle}
          label={t('deliveries.openChat')}
          onPress={() => navigation.navigate('Chat', { deliveryId: delivery.id })}
        />
      }
    >
      <Card>
        <EmptyState
          compact
          icon={Lock}
          tone="error"
          title={t('deliveries.handover.lockedTitle')}
          message={t('deliveries.handover.lockedMessage')}
        />
      </Card>
      <RecipientCard recipient={delivery.recipient} />
      <LocationSharingCard />
    </StepLayout>
  );
}
