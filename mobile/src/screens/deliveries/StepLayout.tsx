import Car from 'lucide-react-native/icons/car';
import KeyRound from 'lucide-react-native/icons/key-round';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { Screen, StackHeader } from '../../components/navigation';
import { StepIndicator } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useDelivery } from '../../hooks/queries/deliveries';
import { formatWindow } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

import { ProblemButton } from './ProblemButton';
import type { StepProps } from './types';

const STEPS = [
  { name: 'collect', icon: Store },
  { name: 'drive', icon: Car },
  { name: 'handOver', icon: KeyRound },
] as const;

type StepLayoutProps = StepProps & {
  step: (typeof STEPS)[number]['name'];
  mainAction: ReactNode;
  children: ReactNode;
};

/** The header, step indicator and footer that the steps of an active delivery share. */
export function StepLayout({
  delivery,
  step,
  mainAction,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { dataUpdatedAt, refetch } = useDelivery(delivery.id);
  const { windowStart, windowEnd, store, tipCents } = delivery;
  return (
    <Screen
      header={
        <StackHeader
          title={t('deliveries.active.title')}
          subtitle={`${formatWindow(windowStart, windowEnd, store.timeZone)} · ${formatMoney(tipCents)}`}
        />
      }
      banner={<OfflineBanner updatedAt={dataUpdatedAt} />}
      footer={
        <View style={styles.footer}>
          {mainAction}
          <ProblemButton delivery={delivery} />
        </View>
      }
      onRefresh={refetch}
    >
      <StepIndicator
        steps={STEPS.map(({ name, icon }) => ({
          label: t(`deliveries.active.steps.${name}`),
          icon,
        }))}
        currentIndex={STEPS.findIndex(({ name }) => name === step)}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.xs, marginBottom: -spacing.sm } });
