import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { pressButton } from '../../test/pressButton';

import { DialogProvider, useDialog } from './DialogContext';

function openConfirmDialog(): jest.Mock {
  const onResult = jest.fn();
  const { result } = renderHook(useDialog, { wrapper: DialogProvider });
  act(() => void result.current.confirm({ title: 'Delete?', confirmLabel: 'Yes' }).then(onResult));
  return onResult;
}

describe('useDialog', () => {
  it.each([
    ['Yes', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (name, expected) => {
    const onResult = openConfirmDialog();

    await pressButton(name);

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  if (Platform.OS === 'android') {
    it('resolves Android back to false', async () => {
      const onResult = openConfirmDialog();

      await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

      expect(onResult).toHaveBeenCalledWith(false);
    });
  }

  it('shows a second dialog only after the first one closes', async () => {
    const { result } = renderHook(useDialog, { wrapper: DialogProvider });
    act(() => {
      void result.current.showResult({ title: 'First' });
      void result.current.showResult({ title: 'Second' });
    });
    expect(screen.queryByText('Second')).toBeNull();

    await pressButton('OK');

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
