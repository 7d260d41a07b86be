import { getServices } from '@/services/registry';
import type { DateTimePickerProps } from '@/services/types';

import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

export function DateTimeField({ hint, error, ...pickerProps }: FieldProps & DateTimePickerProps) {
  const { DateTimePicker } = getServices();
  return (
    <Field label={pickerProps.label} hint={hint} error={error}>
      <Row>
        <DateTimePicker {...pickerProps} />
      </Row>
    </Field>
  );
}
