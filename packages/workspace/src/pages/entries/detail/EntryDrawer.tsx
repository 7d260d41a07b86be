import type { ManagedEntryResponse } from '@featherline/shared';
import { Drawer, Group, Stack, Text } from '@mantine/core';

import { AuditList } from '@/components/auditLog/AuditList';
import { formatEntryName } from '@/components/entries/entryLabels';
import { Banner, QueryState, Section } from '@/components/ui';
import { useDialogProps } from '@/hooks/useDialogProps';
import { useEntryQuery } from '@/queries/entries';

import { EntryTags, PaidCheckbox } from '../table/EntryCells';
import { EntryActions } from './EntryActions';
import { InviteList } from './InviteList';
import { MemberCard } from './MemberCard';

export function EntryDrawer({ entryId, onClose }: { entryId: string; onClose: () => void }) {
  const entryQuery = useEntryQuery(entryId);
  const dialogProps = useDialogProps(onClose);

  return (
    <Drawer {...dialogProps} title={entryQuery.data ? formatEntryName(entryQuery.data) : 'Entry'} size={480}>
      <QueryState query={entryQuery} errorTitle="Couldn’t load this entry">
        {(entry) => <EntryDetails entry={entry} />}
      </QueryState>
    </Drawer>
  );
}

function EntryDetails({ entry }: { entry: ManagedEntryResponse }) {
  return (
    <Stack>
      <Group justify="space-between" wrap="nowrap" mt={-12} mb={-8}>
        <EntryTags entry={entry} />
        <PaidCheckbox entry={entry} label="Paid" />
      </Group>
      {entry.statusReason && <Banner message={`Reason given: ${entry.statusReason}`} />}
      {entry.hasGenderMismatch && (
        <Banner
          tone="warning"
          message={`The gender on this entry isn’t the usual one for ${entry.categoryName}. It’s your decision.`}
        />
      )}
      <EntryActions entry={entry} />
      {entry.members.map((member) => (
        <MemberCard key={member.player.id} entryId={entry.id} member={member} />
      ))}
      <InviteList invites={entry.invites.filter((invite) => invite.status !== 'accepted')} />
      <Section title="History">
        <AuditList
          filters={{ entryId: entry.id }}
          emptyState={
            <Text size="sm" c="dimmed">
              Staff haven’t changed this entry.
            </Text>
          }
        />
      </Section>
    </Stack>
  );
}
