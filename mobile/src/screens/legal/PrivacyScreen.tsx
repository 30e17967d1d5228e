import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/navigation';

import { LegalSection } from './LegalSection';
import { OperatorSection } from './OperatorSection';

const SECTIONS = [
  { name: 'data', icon: Database },
  { name: 'visibility', icon: Eye },
  { name: 'location', icon: MapPin },
  { name: 'recipients', icon: House },
  { name: 'retention', icon: Clock },
  { name: 'rights', icon: ShieldCheck },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('legal.privacy.title')} />}>
      <OperatorSection />
      {SECTIONS.map(({ name, icon }) => (
        <LegalSection
          key={name}
          icon={icon}
          title={t(`legal.privacy.${name}.title`)}
          paragraphs={t(`legal.privacy.${name}.body`).split('\n')}
        />
      ))}
    </Screen>
  );
}
