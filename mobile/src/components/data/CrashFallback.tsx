import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import { ErrorState } from '../ui/ErrorState';

export function CrashFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <StatusBar style="auto" />
      <ErrorState
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        onRetry={onRetry}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
