import Eraser from 'lucide-react-native/icons/eraser';
import Scale from 'lucide-react-native/icons/scale';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionTitle } from '../../components/ui';

const CONSEQUENCES = [
  { name: 'erased', icon: Eraser, tone: 'error' },
  { name: 'wallet', icon: Wallet, tone: 'warning' },
  { name: 'kept', icon: Scale, tone: 'neutral' },
] as const;

export function DeletionConsequences(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('profile.deletion.consequences')} />
      <RowGroup>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`profile.deletion.${name}.title`)}
            subtitle={t(`profile.deletion.${name}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
