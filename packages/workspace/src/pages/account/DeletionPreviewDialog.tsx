import { type DeletionEffect, formatDateTime, joinDetails } from '@featherline/shared';
import { Button, Stack, Text } from '@mantine/core';

import { Dialog, DialogFooter, QueryState, RowList, RowListSkeleton, RowText, Section } from '@/components/ui';
import { useDeletionPreviewQuery } from '@/queries/accountDeletion';

export function DeletionPreviewDialog({ onContinue, onClose }: { onContinue: () => void; onClose: () => void }) {
  const previewQuery = useDeletionPreviewQuery();

  return (
    <Dialog title="Delete your account?" size="lg" onClose={onClose}>
      <Stack>
        <Text size="sm" c="dimmed">
          Your profile, entry details, club membership, reports, follows and notifications are erased. Your results stay
          under “Anonymous player”, so that other people’s records are complete.
        </Text>
        <QueryState
          query={previewQuery}
          errorTitle="Couldn’t load what would change"
          skeleton={<RowListSkeleton rowCount={2} />}
        >
          {({ events, entries, sessions }) => (
            <>
              <EffectList title="Tournaments you run" effects={events} />
              <EffectList title="Your entries" effects={entries} />
              <EffectList
                title="Upcoming sessions"
                effects={sessions.map(({ name, startAt, timeZone, ...effect }) => ({
                  ...effect,
                  name: joinDetails(name, formatDateTime(startAt, timeZone)),
                }))}
              />
            </>
          )}
        </QueryState>
        <DialogFooter>
          <Button variant="light" onClick={onClose}>
            Keep account
          </Button>
          <Button variant="danger" disabled={!previewQuery.data} onClick={onContinue}>
            Continue
          </Button>
        </DialogFooter>
      </Stack>
    </Dialog>
  );
}

function EffectList({ title, effects }: { title: string; effects: DeletionEffect[] }) {
  if (effects.length === 0) return null;
  return (
    <Section title={title}>
      <RowList>
        {effects.map(({ id, name, description }) => (
          <RowText key={id} title={name} detail={description} />
        ))}
      </RowList>
    </Section>
  );
}
