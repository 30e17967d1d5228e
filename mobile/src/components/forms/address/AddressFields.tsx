import { type ReactElement, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import type { TownSuggestion } from '../../../hooks/queries/towns';
import { Notice } from '../../ui/Notice';
import { FieldFrame } from '../FieldFrame';
import { Input } from '../Input';
import { TextField } from '../TextField';
import { useScrollingController } from '../useScrollingController';

import { PinField } from './PinField';
import { TownChoices } from './TownChoices';
import {
  isCompletePostalCode,
  MAX_STREET_LENGTH,
  MAX_TOWN_LENGTH,
  POSTAL_CODE_LENGTH,
  type AddressValue,
} from './addressSchema';
import { useAddressTown } from './useAddressTown';

type AddressFieldsProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  /** The path of an `AddressValue` in the form. */
  name: FieldPath<Values>;
  isStreetOptional?: boolean;
  /** Offers the phone's position as the pin, for an address where the user may be. */
  canUsePosition?: boolean;
};

/** Street, postal code, town and map pin. The code fills the town, or offers its towns. */
export function AddressFields<Values extends FieldValues, Output = Values>({
  control,
  name,
  isStreetOptional = false,
  canUsePosition = false,
}: AddressFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const getPath = (key: keyof AddressValue) => `${name}.${key}` as FieldPath<Values>;
  const {
    field: { ref: registerPostalCode, ...postalCodeField },
    fieldState: postalCodeState,
  } = useController({ control, name: getPath('postalCode') });
  const {
    field: { ref: registerTown, ...townField },
    fieldState: townState,
    formState: { submitCount },
  } = useController({ control, name: getPath('town') });
  const {
    field: pinField,
    fieldState: pinState,
    frameRef: pinFrameRef,
  } = useScrollingController({
    control,
    name: getPath('pin'),
  });
  const postalCode: string = postalCodeField.value;
  const isCodeComplete = isCompletePostalCode(postalCode);
  const { town, suggestions, isCodeUnknown } = useAddressTown({
    postalCode,
    town: townField.value,
  });

  // After a new postal code, the town is not reported as missing before the next submission.
  const [submitCountAtCodeChange, setSubmitCountAtCodeChange] = useState<number>();
  const isAwaitingTown = townField.value === '' && submitCountAtCodeChange === submitCount;
  const townError = isAwaitingTown ? undefined : townState.error?.message;

  const onlyTownName = isCodeComplete && suggestions.length === 1 ? suggestions[0]?.name : null;
  const fillEmptyTown = useEffectEvent((townName: string) => {
    if (townField.value === '') townField.onChange(townName);
  });
  // The next keystroke would be appended to a name written into the focused field. A layout
  // effect renders the name before another focus event can arrive.
  const [isTownFocused, setIsTownFocused] = useState(false);
  useLayoutEffect(() => {
    if (onlyTownName && !isTownFocused) fillEmptyTown(onlyTownName);
  }, [onlyTownName, postalCode, isTownFocused]);

  function changePostalCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, POSTAL_CODE_LENGTH);
    if (digits === postalCode) return;
    postalCodeField.onChange(digits);
    setSubmitCountAtCodeChange(submitCount);
    // The town and the pin belonged to the previous code.
    if (town) townField.onChange('');
    if (pinField.value) pinField.onChange(null);
  }

  function restoreLeadingZero() {
    if (postalCode.length === POSTAL_CODE_LENGTH - 1 && suggestions.length === 0) {
      changePostalCode(`0${postalCode}`);
    }
    postalCodeField.onBlur();
  }

  function blurTown() {
    setIsTownFocused(false);
    townField.onBlur();
  }

  function selectTown(suggestion: TownSuggestion) {
    postalCodeField.onChange(suggestion.postalCode);
    townField.onChange(suggestion.name);
  }

  return (
    <View style={styles.fields}>
      <TextField
        control={control}
        name={getPath('address')}
        label={t('map.address.street')}
        placeholder={t('map.address.streetPlaceholder')}
        optional={isStreetOptional}
        maxLength={MAX_STREET_LENGTH}
        autoComplete={canUsePosition ? 'street-address' : 'off'}
        autoCorrect={false}
      />
      <View style={styles.row}>
        <View style={styles.postalCode}>
          <FieldFrame label={t('map.address.postalCode')} error={postalCodeState.error?.message}>
            <Input
              ref={registerPostalCode}
              aria-label={t('map.address.postalCode')}
              accessibilityHint={postalCodeState.error?.message}
              value={postalCode}
              invalid={postalCodeState.invalid}
              onChangeText={changePostalCode}
              onBlur={restoreLeadingZero}
              inputMode="numeric"
              autoComplete={canUsePosition ? 'postal-code' : 'off'}
            />
          </FieldFrame>
        </View>
        <View style={styles.town}>
          <FieldFrame label={t('map.address.town')} error={townError}>
            <Input
              ref={registerTown}
              aria-label={t('map.address.town')}
              accessibilityHint={townError}
              value={townField.value}
              invalid={townError !== undefined}
              onChangeText={townField.onChange}
              onFocus={() => setIsTownFocused(true)}
              onBlur={blurTown}
              maxLength={MAX_TOWN_LENGTH}
              autoCapitalize="words"
              autoCorrect={false}
            />
          </FieldFrame>
        </View>
      </View>
      {isCodeUnknown && <Notice tone="warning" message={t('map.address.postalCodeUnknown')} />}
      {!town && suggestions.length > 0 && (
        <TownChoices towns={suggestions} showsPostalCode={!isCodeComplete} onSelect={selectTown} />
      )}
      {(town || pinField.value) && (
        <PinField
          ref={pinFrameRef}
          townName={townField.value}
          townCenter={town ?? pinField.value}
          isPrompted={town?.needsPin ?? false}
          canUsePosition={canUsePosition}
          pin={pinField.value}
          error={pinState.error?.message}
          onChange={pinField.onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  postalCode: { flex: 2 },
  town: { flex: 3 },
});
