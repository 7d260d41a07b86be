import { applyServerErrors } from '@featherline/shared';
import type { FieldValues, Path, RegisterOptions, UseFormReturn } from 'react-hook-form';

/** Props that register a Mantine input as the field `name` and show its error. */
export function bindField<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: Path<Values>,
  options?: RegisterOptions<Values>,
) {
  return { ...form.register(name, options), error: form.getFieldState(name, form.formState).error?.message };
}

/** `bindField` for a required whole number. */
export function bindNumberField<Values extends FieldValues>(form: UseFormReturn<Values>, name: Path<Values>) {
  const fieldProps = bindField(form, name, { valueAsNumber: true, required: 'Enter a number' });
  return { ...fieldProps, type: 'number', inputMode: 'numeric' } as const;
}

/** Callbacks for `mutate` that show a failure on `form`. */
export function buildSubmitCallbacks<Values extends FieldValues, Data>(
  form: UseFormReturn<Values>,
  onSuccess: (data: Data) => unknown,
) {
  return { onSuccess, onError: (error: unknown) => applyServerErrors(form, error) };
}

export function buildOptions<Value extends string>(labelsByValue: Record<Value, string | { label: string }>) {
  return (Object.keys(labelsByValue) as Value[]).map((value) => {
    const item: string | { label: string } = labelsByValue[value];
    return { value, label: typeof item === 'string' ? item : item.label };
  });
}

export function buildCategoryOptions(categories: { id: string; name: string }[], blankLabel?: string) {
  const options = categories.map(({ id, name }) => ({ value: id, label: name }));
  return blankLabel ? [{ value: '', label: blankLabel }, ...options] : options;
}

/** Returns what differs from `initialRequest`, so that a save keeps a co-organiser's changes to other fields. */
export function pickChangedFields<Request extends object>(initialRequest: Request, request: Request): Partial<Request> {
  const changes = Object.entries(request).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialRequest[name as keyof Request]),
  );
  return Object.fromEntries(changes) as Partial<Request>;
}
