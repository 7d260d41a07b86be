import { resolveApiUrl } from '@featherline/shared';
import { Card, Stack, Text } from '@mantine/core';

import { CopyField, Section } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';

export function ShareCard() {
  const event = useManagedEvent();
  const audienceMessage = event.isPublic
    ? 'Anyone can follow the tournament with this link, or find it in the app.'
    : 'The tournament is unlisted, so players need this link to find it.';

  return (
    <Section title="Share">
      <Card>
        <Stack gap="xs">
          <Text size="sm" c="dimmed">
            {event.status === 'draft' ? 'This link starts working when you publish the tournament.' : audienceMessage}
          </Text>
          <CopyField label="Public link" value={resolveApiUrl(`/share/events/${event.id}`)} />
        </Stack>
      </Card>
    </Section>
  );
}
