import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button called `name`, presses it, and flushes the updates that follow. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
