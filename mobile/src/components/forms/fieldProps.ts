import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props common to all fields. `Output` is the form's value type after its resolver. */
export type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  optional?: boolean;
};
