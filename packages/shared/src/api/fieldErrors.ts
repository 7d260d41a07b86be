import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from './ApiError';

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
  if (fieldMessages.length === 0) form.setError('root', { message: getErrorMessage(error) });

  for (const [requestPath, message] of fieldMessages) {
    const fieldPath = requestPath.replace(pathPrefix, '') as Path<Values>;
    form.setError(get(form.getValues(), fieldPath) === undefined ? 'root' : fieldPath, { message });
  }
}
