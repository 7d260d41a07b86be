import { type EntryFormResponse, GENDER_LABELS } from '@featherline/shared';

import { ListRow, RowGroup, Tag } from '@/components/ui';

export function EntryFormSummary({ formData }: { formData: EntryFormResponse }) {
  const { name, gender, birthYear, phone, club } = formData;
  return (
    <RowGroup>
      <RequiredValueRow title="Name" value={name} />
      <RequiredValueRow title="Gender" value={gender && GENDER_LABELS[gender]} />
      <RequiredValueRow title="Birth year" value={birthYear?.toString()} />
      <RequiredValueRow title="Phone" value={phone} />
      {!!club && <ListRow title="Club" value={club} />}
    </RowGroup>
  );
}

function RequiredValueRow({ title, value }: { title: string; value?: string | null }) {
  return <ListRow title={title} value={value} tag={!value && <Tag tone="warning" label="Missing" />} />;
}
