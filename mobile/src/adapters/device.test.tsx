import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { notificationAsync } from 'expo-haptics';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';

import { i18n } from '../locales/i18n';

import { device } from './device';

const mockResize = jest.fn();
const mockWriteFile = jest.fn();

jest.mock('./backgroundLocation', () => ({}));
jest.mock('./map', () => ({}));
jest.mock('./push', () => ({}));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((_, name) => ({ uri: `file:///${name}`, create: jest.fn(), write: mockWriteFile })),
}));
jest.mock('expo-haptics');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///small.jpg' }) }),
    }),
  },
}));
jest.mock('expo-image-picker');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///card.png' }));

function mockLibraryPhoto(width: number, height: number): void {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///large.heic', width, height }] });
}

describe('pickers', () => {
  test.each([
    { width: 4000, height: 3000, expectedCalls: [[{ width: 1600 }]] },
    { width: 3000, height: 4000, expectedCalls: [[{ height: 1600 }]] },
    { width: 800, height: 600, expectedCalls: [] },
  ])(
    'pickPhoto limits the longer side of $width × $height',
    async ({ width, height, expectedCalls }) => {
      mockLibraryPhoto(width, height);

      await device.pickers.pickPhoto('library');

      expect(mockResize.mock.calls).toEqual(expectedCalls);
    },
  );

  test('pickPhoto returns the re-encoded JPEG as a form part', async () => {
    mockLibraryPhoto(800, 600);

    const photo = await device.pickers.pickPhoto('library');

    expect(photo?.part).toEqual({
      uri: 'file:///small.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  test('pickPhoto returns null when the camera is cancelled', async () => {
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await device.pickers.pickPhoto('camera')).toBeNull();
  });

  test('pickDocument gives a MIME type to a file that has none', async () => {
    const asset = { uri: 'file:///orders.csv', name: 'orders.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const document = await device.pickers.pickDocument(['text/csv']);

    expect(document?.part).toMatchObject({ type: 'application/octet-stream' });
  });
});

describe('sharing', () => {
  test('shareFile shares a file that holds the content', async () => {
    await device.sharing.shareFile({ name: 'march.csv', mimeType: 'text/csv', content: 'a;b' });

    expect(mockWriteFile).toHaveBeenCalledWith('a;b');
    expect(shareAsync).toHaveBeenCalledWith('file:///march.csv', { mimeType: 'text/csv' });
  });

  test('shareView shares the captured image', async () => {
    await device.sharing.shareView(createRef());

    expect(shareAsync).toHaveBeenCalledWith('file:///card.png', expect.anything());
  });
});

test('secureStorage writes items that stay readable while the screen is locked', async () => {
  await device.secureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('playFeedback does not throw when the phone cannot vibrate', async () => {
  jest.mocked(notificationAsync).mockRejectedValue(new Error('No vibration motor.'));

  expect(() => device.haptics.playFeedback('success')).not.toThrow();
});

test('QrScanner reports the content of a scanned code', () => {
  const onScan = jest.fn();
  render(<device.QrScanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { data: 'pickup-token' });

  expect(onScan).toHaveBeenCalledWith('pickup-token');
});

test("DateTimePicker uses the app's language", async () => {
  await i18n.changeLanguage('fr');

  render(
    <device.DateTimePicker isVisible mode="date" onConfirm={jest.fn()} onCancel={jest.fn()} />,
  );

  expect(screen.root.props).toMatchObject({ locale: 'fr-FR', confirmTextIOS: 'Valider' });
});

test('DateTimePicker accepts dates before 1970 when it has no minimumDate', () => {
  render(
    <device.DateTimePicker isVisible mode="date" onConfirm={jest.fn()} onCancel={jest.fn()} />,
  );

  expect(screen.root.props.minimumDate.getFullYear()).toBe(1900);
});
