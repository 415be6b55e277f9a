import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';

import { ApiError } from '@/api/client';

export function describeRequestError(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : "Couldn't connect. Check that you're online and try again.";
}

/** Puts the server's errors beside `fieldNames`, and any other error on the form's `root`. */
export function showFormError<Values extends FieldValues>(
  error: unknown,
  fieldNames: Path<Values>[],
  setError: UseFormSetError<Values>,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  const invalidNames = fieldNames.filter((name) => fieldErrors[name]);
  invalidNames.forEach((name) => setError(name, { message: fieldErrors[name] }));
  if (invalidNames.length === 0) setError('root', { message: describeRequestError(error) });
}
