import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastProvider, useToast } from './ToastContext';

function showToast(message: string): void {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  act(() => result.current.showSuccess(message));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useToast', () => {
  it('announces the message to screen readers', () => {
    showToast('Saved');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  it('removes the toast after 4 seconds', () => {
    showToast('Saved');
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
