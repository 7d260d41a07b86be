import { useFormContext } from 'react-hook-form';

import { PersonalDetailFields } from '@/components/profile/PersonalDetailFields';
import { MAX_NAME_LENGTH } from '@/components/profile/personalDetails';
import { FormTextField } from '@/components/ui';

import type { EntryFormValues } from './entryForm';

/** Place it in a `FormProvider` whose values include `EntryFormValues`. */
export function EntryFormFields() {
  const { control } = useFormContext<EntryFormValues>();
  const nameProps = { control, autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH } as const;

  return (
    <>
      <FormTextField {...nameProps} name="name" label="Full name" autoComplete="name" />
      <PersonalDetailFields />
      <FormTextField {...nameProps} name="club" label="Club (optional)" />
    </>
  );
}
