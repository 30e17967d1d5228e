import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { createStyles, useTheme } from '../../../context/ThemeContext';
import type { Position } from '../../map/types';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { FieldError } from '../FieldError';

import { PinPicker } from './PinPicker';

type PinFieldProps = {
  ref: Ref<View>;
  townName: string;
  townCenter: Position;
  /** Highlights the field, in a town whose centre is too coarse. */
  isPrompted: boolean;
  canUsePosition: boolean;
  pin: Position | null;
  error?: string;
  onChange: (pin: Position | null) => void;
};

export function PinField({
  ref,
  isPrompted,
  error,
  onChange,
  ...picker
}: PinFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const emptyState = isPrompted
    ? ({ tone: 'primary', hint: t('map.pin.prompt', { town: picker.townName }) } as const)
    : ({ tone: 'neutral', hint: t('map.pin.addHint') } as const);
  const { tone, hint } = picker.pin
    ? ({ tone: 'success', hint: t('map.pin.placedHint') } as const)
    : emptyState;

  return (
    <View ref={ref} style={styles.field}>
      <PressableScale
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={[styles.button, { backgroundColor: colors[tone].tint }]}
      >
        <Icon icon={picker.pin ? MapPinCheck : MapPin} tone={tone} />
        <View style={styles.texts}>
          <Text variant="smallStrong" tone={tone === 'neutral' ? 'default' : tone}>
            {t(picker.pin ? 'map.pin.placed' : 'map.pin.add')}
          </Text>
          <Text variant="caption" tone={tone}>
            {hint}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone={tone} />
      </PressableScale>
      <FieldError message={error} />
      {isPickerOpen && (
        <PinPicker
          {...picker}
          onClose={() => setIsPickerOpen(false)}
          onConfirm={(pin) => {
            setIsPickerOpen(false);
            onChange(pin);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  field: { gap: 6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
  },
  texts: { flex: 1, gap: 2 },
}));
