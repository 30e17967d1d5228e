import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../../context/DeviceContext';
import { createStyles, useTheme } from '../../../context/ThemeContext';
import { getBoundsAround, listCorners } from '../../map/bounds';
import type { MapMarker, Position } from '../../map/types';
import { StackHeader } from '../../navigation/StackHeader';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

type PinPickerProps = {
  townName: string;
  townCenter: Position;
  canUsePosition: boolean;
  pin: Position | null;
  onConfirm: (pin: Position | null) => void;
  onClose: () => void;
};

const FOCUS_RADIUS_KM = 5;

/** A full-screen map on which a tap places the pin. */
export function PinPicker({
  townName,
  townCenter,
  canUsePosition,
  pin: savedPin,
  onConfirm,
  onClose,
}: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const { radius, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { MapView, location } = useDevice();
  const [pin, setPin] = useState(savedPin);
  const locating = useMutation({
    async mutationFn() {
      const permission = await location.requestPermission();
      if (permission !== 'granted') throw new Error(`Location permission is ${permission}.`);
      return location.getPosition();
    },
    onSuccess: setPin,
  });
  const focusCenter = locating.data ?? savedPin ?? townCenter;
  const markers: MapMarker[] = pin
    ? [{ id: 'pin', kind: 'pin', position: pin, accessibilityLabel: t('map.pin.marker') }]
    : [];

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('map.pin.title')}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.screen}>
        <StackHeader
          overlap
          title={t('map.pin.title')}
          subtitle={t('map.pin.instruction')}
          onBack={onClose}
        />
        <MapView
          isInteractive
          accessibilityLabel={t('map.pin.mapLabel', { town: townName })}
          markers={markers}
          focus={listCorners(getBoundsAround(focusCenter, FOCUS_RADIUS_KM))}
          insets={{ top: radius.sheet }}
          onPress={setPin}
          style={styles.map}
        />
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          {locating.isError && <Notice tone="error" message={t('map.pin.positionUnavailable')} />}
          {canUsePosition && (
            <Button
              variant="secondary"
              icon={LocateFixed}
              label={t('map.pin.useMyPosition')}
              loading={locating.isPending}
              onPress={locating.mutate}
            />
          )}
          <Button label={t('map.pin.confirm')} disabled={!pin} onPress={() => onConfirm(pin)} />
          {savedPin && (
            <Button
              variant="dangerText"
              label={t('map.pin.remove')}
              onPress={() => onConfirm(null)}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.lg, backgroundColor: colors.card },
}));
