import { type DrawChangePreview, formatCount, formatPlayerNames, type MatchResponse } from '@featherline/shared';
import { SimpleGrid, Stack, Text } from '@mantine/core';

import { MatchCard } from '@/components/matches/MatchCard';
import { Banner, Section } from '@/components/ui';

export function ChangePreview({ preview }: { preview: DrawChangePreview }) {
  const { matchChanges, notifiedPlayers, requiresAcceptance } = preview;

  return (
    <>
      {requiresAcceptance && <Banner message="This player has an account, so nothing changes until they accept." />}

      <Section title="What will change">
        <Text size="sm" c="dimmed">
          {matchChanges.length > 0
            ? formatCount(matchChanges.length, 'match changes.', 'matches change.')
            : 'No match changes yet.'}
        </Text>
        {matchChanges.map(({ before, after }) => (
          <SimpleGrid key={(after ?? before)?.id} cols={{ base: 1, xs: 2 }} spacing={8} mb={4}>
            <MatchVersion label="Now" match={before} />
            <MatchVersion label="After" match={after} />
          </SimpleGrid>
        ))}
      </Section>

      <Section title="Who is notified">
        <Text size="sm" c="dimmed">
          {notifiedPlayers.length > 0 ? `${formatPlayerNames(notifiedPlayers, ', ')}.` : 'Nobody.'} Players without an
          account need to be told in person.
        </Text>
      </Section>
    </>
  );
}

function MatchVersion({ label, match }: { label: string; match: MatchResponse | null }) {
  return (
    <Stack gap={4}>
      <Text size="xs" fw={600} c="dimmed">
        {label}
      </Text>
      {match ? <MatchCard match={match} caption={match.round} /> : <Text size="sm">No match</Text>}
    </Stack>
  );
}
