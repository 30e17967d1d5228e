import type { DateTimePickerProps } from 'cabas-mobile/src/adapters/types';
import { Button } from 'cabas-mobile/src/components/ui/Button';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** The browser's date input in place of the system picker. */
export function DateTimePicker({
  isVisible,
  mode,
  date = new Date(),
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement | null {
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, pattern } = INPUTS[mode];
  if (!isVisible) return null;

  function confirmValue(): void {
    const input = inputRef.current;
    if (input?.reportValidity()) onConfirm(parse(input.value, pattern, date));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.panel}>
          <input
            ref={inputRef}
            required
            aria-label="Picker value"
            type={type}
            defaultValue={format(date, pattern)}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
            style={{ padding: 12, fontSize: 18 }}
          />
          <Button label="Confirm" onPress={confirmValue} />
          <Button label="Cancel" variant="text" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  panel: { gap: 12, padding: 24, backgroundColor: '#FFFFFF' },
});
