import type { EntryFormResponse } from '@featherline/shared';
import { z } from 'zod';

import {
  nameSchema,
  parsePersonalDetails,
  personalDetailsSchema,
  toPersonalDetailValues,
} from '@/components/profile/personalDetails';

const { gender, birthYear, phone } = personalDetailsSchema.shape;

export const entryFormSchema = z.object({
  name: nameSchema,
  gender: gender.refine(Boolean, 'Choose your gender'),
  birthYear: birthYear.min(1, 'Enter your birth year'),
  phone: phone.min(1, 'Enter your phone number'),
  club: z.string().trim(),
});

export type EntryFormValues = z.infer<typeof entryFormSchema>;

export function toEntryFormValues(formData: EntryFormResponse): EntryFormValues {
  return { ...toPersonalDetailValues(formData), name: formData.name ?? '', club: formData.club ?? '' };
}

export function parseEntryForm(values: EntryFormValues) {
  return { ...parsePersonalDetails(values), name: values.name, club: values.club || null };
}
