import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type OverlayProps = PropsWithChildren<{
  /** The accessible name. */
  label: string;
  /** Called on Android back. */
  onRequestClose: () => void;
}>;

/** Shows its children above the whole app, and closes the keyboard. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // On iOS a `Modal` is a view controller: while it closes, the camera, a picker or another
  // `Modal` cannot be presented. A window overlay has no such conflict.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
