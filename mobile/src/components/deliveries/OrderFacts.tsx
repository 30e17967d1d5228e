import type { LucideIcon } from 'lucide-react-native';
import IdCard from 'lucide-react-native/icons/id-card';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Schema } from '../../services/api';
import { FactRow } from '../ui';

type OrderFactsProps = Pick<
  Schema<'DelivererDelivery'>,
  'bags' | 'weightClass' | 'requiresAgeCheck'
> & {
  extraFact?: { icon: LucideIcon; label: string };
  style?: StyleProp<ViewStyle>;
};

export function OrderFacts({
  bags,
  weightClass,
  requiresAgeCheck,
  extraFact,
  style,
}: OrderFactsProps): ReactElement {
  const { t } = useTranslation();
  const facts = [
    { icon: ShoppingBag, label: t('deliveries.bags', { count: bags }) },
    { icon: Weight, label: t(`deliveries.weightClass.${weightClass}`) },
  ];
  if (extraFact) facts.push(extraFact);
  if (requiresAgeCheck) facts.push({ icon: IdCard, label: t('deliveries.ageCheck.fact') });
  return <FactRow facts={facts} style={style} />;
}
