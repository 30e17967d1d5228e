import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/SessionContext';

export function SuspensionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, suspensionReason } = useUser();
  if (status !== 'suspended') return null;

  return (
    <Notice
      tone="warning"
      title={t('home.suspended.title')}
      message={t('home.suspended.message', { reason: suspensionReason })}
      action={{ label: t('home.suspended.action'), onPress: () => navigation.navigate('Chat') }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
