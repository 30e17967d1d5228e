import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/SessionContext';
import { useMyDeliveries } from '../../hooks/queries/deliveries';

import { InProgressShortcut } from './InProgressShortcut';

/** What comes before the search results: a suspension, and the deliveries in progress. */
export function HomeNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, suspensionReason } = useUser();
  const deliveries = useMyDeliveries('in_progress').data?.results ?? [];

  return (
    <>
      {status === 'suspended' && (
        <Notice
          tone="warning"
          title={t('home.suspended.title')}
          message={t('home.suspended.message', { reason: suspensionReason })}
          action={{ label: t('home.suspended.action'), onPress: () => navigation.navigate('Chat') }}
          style={styles.item}
        />
      )}
      {deliveries.map((delivery) => (
        <InProgressShortcut key={delivery.id} delivery={delivery} style={styles.item} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ item: { marginBottom: spacing.md } });
