import { type DeletionEffect, type DeletionPreviewResponse, formatDateTime, joinDetails } from '@featherline/shared';

import { IconDisc, ListRow, RowGroup, ScrollContent, Section } from '@/components/ui';

export function DeletionEffects({ preview }: { preview: DeletionPreviewResponse }) {
  const datedSessions = preview.sessions.map((session) => ({
    ...session,
    description: joinDetails(formatDateTime(session.startAt, session.timeZone), session.description),
  }));

  return (
    <ScrollContent>
      <RowGroup>
        <ListRow
          title="Your personal data is erased"
          subtitle="That includes your name, email address, phone number, photos, reports, club and follows."
          leading={<IconDisc icon="delete" tone="danger" />}
        />
        <ListRow
          title="Past results stay, without your name"
          subtitle="Your matches show “Anonymous player”, so that other players’ records stay complete."
          leading={<IconDisc icon="scoreboard" tone="neutral" />}
        />
      </RowGroup>
      <EffectSection title="Tournaments you help run" effects={preview.events} />
      <EffectSection title="Your sessions" effects={datedSessions} />
      <EffectSection title="Your entries" effects={preview.entries} />
    </ScrollContent>
  );
}

function EffectSection({ title, effects }: { title: string; effects: DeletionEffect[] }) {
  if (effects.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {effects.map(({ id, name, description }) => (
          <ListRow key={id} title={name} subtitle={description} />
        ))}
      </RowGroup>
    </Section>
  );
}
