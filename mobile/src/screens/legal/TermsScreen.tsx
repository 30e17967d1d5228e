import Car from 'lucide-react-native/icons/car';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/navigation';

import { LegalSection } from './LegalSection';
import { OperatorSection } from './OperatorSection';

const SECTIONS = [
  { name: 'service', icon: ShoppingBag },
  { name: 'eligibility', icon: Car },
  { name: 'deliveries', icon: Package },
  { name: 'money', icon: Wallet },
  { name: 'referrals', icon: Gift },
  { name: 'ending', icon: DoorOpen },
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('legal.terms.title')} />}>
      <OperatorSection />
      {SECTIONS.map(({ name, icon }) => (
        <LegalSection
          key={name}
          icon={icon}
          title={t(`legal.terms.${name}.title`)}
          paragraphs={t(`legal.terms.${name}.body`).split('\n')}
        />
      ))}
    </Screen>
  );
}
