import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from './apiError';

/**
 * Sets each of the server's `fieldErrors` on its field and focuses the first one. An error that
 * belongs to no field of the form becomes `formState.errors.root.message`.
 *
 * `fieldNames` maps the API's names to the form's where they differ: `{ tipCents: 'tip' }`.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  fieldNames: Record<string, Path<Values>> = {},
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });

  fieldErrors.forEach(([apiName, messages], index) => {
    const name = fieldNames[apiName] ?? (apiName as Path<Values>);
    const isFormField = get(form.getValues(), name) !== undefined;
    form.setError(
      isFormField ? name : 'root',
      { type: 'server', message: messages.join(' ') },
      { shouldFocus: index === 0 },
    );
  });
}
