import type { UserResponse } from '@featherline/shared';
import { z } from 'zod';

const MIN_BIRTH_YEAR = 1900;
const MIN_PHONE_DIGIT_COUNT = 6;

export const MAX_NAME_LENGTH = 100;
export const GENDERS = ['f', 'm', 'other'] as const;

function isBirthYear(text: string): boolean {
  return /^\d{4}$/.test(text) && Number(text) >= MIN_BIRTH_YEAR && Number(text) <= new Date().getFullYear();
}

/** The server also checks an international number's length against its country code. */
function isPhoneNumber(text: string): boolean {
  return /^[+\d ()./-]+$/.test(text) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

function createOptionalTextSchema(isValid: (text: string) => boolean, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || isValid(text), message);
}

export const nameSchema = z.string().trim().min(1, 'Enter your name');

/** The fields that the profile and the entry form share. */
export const personalDetailsSchema = z.object({
  gender: z.enum(GENDERS).nullable(),
  birthYear: createOptionalTextSchema(isBirthYear, 'Enter a year such as 1995'),
  phone: createOptionalTextSchema(isPhoneNumber, 'Enter a valid phone number'),
});

export type PersonalDetailValues = z.infer<typeof personalDetailsSchema>;
type PersonalDetails = Pick<UserResponse, keyof PersonalDetailValues>;

export function toPersonalDetailValues({ gender, birthYear, phone }: PersonalDetails): PersonalDetailValues {
  return { gender, birthYear: String(birthYear ?? ''), phone: phone ?? '' };
}

export function parsePersonalDetails({ gender, birthYear, phone }: PersonalDetailValues): PersonalDetails {
  return { gender, birthYear: birthYear ? Number(birthYear) : null, phone: phone || null };
}
