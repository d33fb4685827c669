import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/api/error';

/** Puts a refusal under the field that it names. Any other error is thrown again. */
export function showUnderField<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
) {
  const fields = error instanceof ApiError ? Object.entries(error.fields) : [];
  const [name, message] = fields.find(([each]) => each in form.getValues()) ?? [];
  if (!name) throw error;
  form.setError(name as Path<Values>, { message }, { shouldFocus: true });
}
