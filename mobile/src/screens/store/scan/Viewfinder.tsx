import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button, Text } from '../../../components/ui';
import { fixedColors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/theme';
import { useDevice } from '../../../context/DeviceContext';

const FRAME_SIZE = 232;
const FRAME_CORNERS_PATH =
  'M2 24V12Q2 2 12 2H24M76 2H88Q98 2 98 12V24M98 76V88Q98 98 88 98H76M24 98H12Q2 98 2 88V76';

type ViewfinderProps = { isChecking: boolean; onScan: (content: string) => void };

export function Viewfinder({ isChecking, onScan }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { QrScanner } = useDevice();

  return (
    <>
      <View style={styles.camera}>
        <QrScanner onScan={onScan} style={StyleSheet.absoluteFill} />
        <View style={styles.overlay}>
          <Svg aria-hidden width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
            <Path
              d={FRAME_CORNERS_PATH}
              fill="none"
              stroke={fixedColors.white}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
          {isChecking && (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={fixedColors.white}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
      <Text aria-live="polite" variant="bodyStrong" align="center">
        {isChecking ? t('store.scan.checking') : t('store.scan.instruction')}
      </Text>
      <Button
        variant="text"
        label={t('store.scan.withoutCamera')}
        onPress={() => navigation.navigate('StoreTabs', { screen: 'Orders' })}
        style={styles.fallback}
      />
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    flexGrow: 1,
    minHeight: FRAME_SIZE + spacing.xxxl,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: fixedColors.black,
  },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  fallback: { marginVertical: -spacing.sm },
});
