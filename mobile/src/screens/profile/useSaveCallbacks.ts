import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '../../components/forms';
import { useToast } from '../../context/ToastContext';
import { setFormErrors } from '../../services/formErrors';

type SaveCallbacks = { onSuccess: () => void; onError: (error: unknown) => void };

/** The mutation callbacks of a form that closes once saved. Leaving it unsaved asks first. */
export function useSaveCallbacks<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'formState' | 'getValues' | 'setError'>,
  successMessage: string,
): SaveCallbacks {
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  return {
    onSuccess() {
      showSuccess(successMessage);
      allowLeave();
      navigation.goBack();
    },
    onError: (error) => setFormErrors(form, error),
  };
}
