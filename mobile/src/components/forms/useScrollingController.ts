import { type RefObject, use, useImperativeHandle, useRef } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
  type UseControllerReturn,
} from 'react-hook-form';
import { Keyboard, type View } from 'react-native';

import { ScrollToViewContext } from '../navigation/ScrollToViewContext';

/**
 * `useController` for a field without a text input. When the form focuses the field, as a failed
 * submission does for its first error, the screen scrolls to the view that holds `frameRef`.
 */
export function useScrollingController<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(
  props: UseControllerProps<Values, Name, Output>,
): UseControllerReturn<Values, Name> & { frameRef: RefObject<View | null> } {
  const controller = useController(props);
  const scrollToView = use(ScrollToViewContext);
  const frameRef = useRef<View>(null);

  useImperativeHandle(controller.field.ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (frameRef.current) scrollToView(frameRef.current);
    },
  }));

  return { ...controller, frameRef };
}
