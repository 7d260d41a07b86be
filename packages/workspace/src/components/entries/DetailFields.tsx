import { GENDER_LABELS } from '@featherline/shared';
import { NativeSelect, TextInput } from '@mantine/core';

import { type bindField, buildOptions } from '@/utils/forms';

import type { DetailValues } from './entryForm';

const GENDER_OPTIONS = buildOptions({ '': 'Not given', ...GENDER_LABELS });

export function DetailFields({
  bindDetail,
}: {
  bindDetail: (name: keyof DetailValues) => ReturnType<typeof bindField>;
}) {
  return (
    <>
      <TextInput {...bindDetail('club')} label="Club" />
      <NativeSelect {...bindDetail('gender')} label="Gender" data={GENDER_OPTIONS} />
      <TextInput {...bindDetail('birthYear')} label="Birth year" type="number" inputMode="numeric" autoComplete="off" />
      <TextInput {...bindDetail('phone')} label="Phone" type="tel" autoComplete="off" />
    </>
  );
}
