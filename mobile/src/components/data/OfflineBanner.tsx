import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatDay, formatTime } from '../../utils/dates';
import { getToday, toWallClock } from '../../utils/timeZones';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type OfflineBannerProps = {
  /** The `dataUpdatedAt` of the screen's main query, to say how old the cached copy is. */
  updatedAt?: number;
};

/** Renders nothing while online. Pass it as the `banner` of `Screen`. */
export function OfflineBanner({ updatedAt }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  function buildMessage(): string {
    if (!updatedAt) return t('shell.offline.banner');
    if (toWallClock(updatedAt).date !== getToday()) {
      return t('shell.offline.bannerOlder', { day: formatDay(updatedAt) });
    }
    return t('shell.offline.bannerSince', { time: formatTime(updatedAt) });
  }

  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size="sm" tone="warning" />
      <Text variant="smallStrong" tone="warning" style={styles.message}>
        {buildMessage()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    // The strip extends under the header, to fill the space beside its rounded corners.
    marginTop: -radius.sheet,
    paddingTop: radius.sheet + spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.warning.tint,
  },
  message: { flexShrink: 1 },
}));
