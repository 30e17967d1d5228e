import type { QrScannerProps } from 'cabas-mobile/src/adapters/types';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

/** A text input in place of the camera: Enter reports its text as a scanned code. */
export function QrScanner({ onScan, style }: QrScannerProps): ReactElement {
  return (
    <View style={[styles.camera, style]}>
      <TextInput
        aria-label="QR code content"
        placeholder="Paste the QR code"
        placeholderTextColor="#CBD5E1"
        submitBehavior="submit"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#1F2937' },
  input: { width: 220, height: 44, color: '#FFFFFF', textAlign: 'center' },
});
