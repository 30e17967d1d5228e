import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Screen, StackHeader } from '../../components/navigation';

import { OriginPicker } from './OriginPicker';
import type { SearchOriginControl } from './useSearchOrigin';

type OriginModalProps = { control: SearchOriginControl; onClose: () => void };

/** Changes an origin that is already set. */
export function OriginModal({ control, onClose }: OriginModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('home.origin.title')}
      onRequestClose={onClose}
    >
      <Screen header={<StackHeader title={t('home.origin.title')} onBack={onClose} />}>
        <OriginPicker
          control={{
            ...control,
            async selectPosition() {
              const hasPosition = await control.selectPosition();
              if (hasPosition) onClose();
              return hasPosition;
            },
            selectTown(town) {
              control.selectTown(town);
              onClose();
            },
          }}
        />
      </Screen>
    </Modal>
  );
}
