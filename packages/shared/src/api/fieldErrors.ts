import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage, hasErrorStatus } from './ApiError';

// The form is next seen after sign-in, when the server's "Sign in to continue" no longer applies.
const SIGNED_OUT_MESSAGE = 'You were signed out, so this wasn’t saved. Try again.';

/**
 * Shows a failed request on its form: each message of a 422 beside its field, and anything else as the `root` error.
 * `pathPrefix` is where the form's values sit in the request body, such as `formData.`.
 */
export function applyServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  pathPrefix = '',
): void {
  const fieldMessages = Object.entries(error instanceof ApiError ? error.fields : {});
  if (fieldMessages.length === 0) {
    form.setError('root', { message: hasErrorStatus(error, 401) ? SIGNED_OUT_MESSAGE : getErrorMessage(error) });
  }

  for (const [requestPath, message] of fieldMessages) {
    const fieldPath = requestPath.replace(pathPrefix, '') as Path<Values>;
    form.setError(get(form.getValues(), fieldPath) === undefined ? 'root' : fieldPath, { message });
  }
}
