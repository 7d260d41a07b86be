import { GENDER_LABELS } from '@featherline/shared';
import { useController, useFormContext } from 'react-hook-form';

import { Field, FormTextField, SegmentedControl } from '@/components/ui';

import { GENDERS, type PersonalDetailValues } from './personalDetails';

const MAX_PHONE_LENGTH = 25;
const GENDER_OPTIONS = GENDERS.map((value) => ({ value, label: GENDER_LABELS[value] }));

/** Place it in a `FormProvider` whose values include `PersonalDetailValues`. */
export function PersonalDetailFields() {
  const { control } = useFormContext<PersonalDetailValues>();
  const {
    field: { value: gender, onChange: setGender },
    fieldState: { error: genderError },
  } = useController({ control, name: 'gender' });

  return (
    <>
      <Field label="Gender" error={genderError?.message}>
        <SegmentedControl options={GENDER_OPTIONS} value={gender} onChange={setGender} />
      </Field>
      <FormTextField
        control={control}
        name="birthYear"
        label="Birth year"
        inputMode="numeric"
        autoComplete="birthdate-year"
        maxLength={4}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
        maxLength={MAX_PHONE_LENGTH}
      />
    </>
  );
}
