import type { DrawResponse } from '@featherline/shared';
import { Pagination, Stack } from '@mantine/core';

import { GroupTable } from '@/components/draws/GroupTable';
import { listSlots } from '@/components/draws/slots';
import { MatchCard } from '@/components/matches/MatchCard';
import { Section } from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';

import { SlotList } from './editing/SlotList';
import classes from './Stage.module.css';
import type { StageProps } from './types';

const GROUPS_PER_PAGE = 16;

export function GroupStage({
  groups,
  isEditing,
  selectedEntryId,
  onSelectMatch,
}: StageProps & { groups: DrawResponse[] }) {
  const filteredGroups = groups.filter(
    ({ slots }) => !selectedEntryId || slots.some((slot) => slot.entryId === selectedEntryId),
  );
  const { pageItems, pagination } = usePagedItems(filteredGroups, GROUPS_PER_PAGE);

  return (
    <>
      <div className={classes.groups} data-editing={isEditing}>
        {pageItems.map((group) =>
          isEditing ? (
            <Section key={group.id} title={group.name}>
              <SlotList slots={listSlots(group)} />
            </Section>
          ) : (
            <Stack key={group.id} component="section" aria-label={group.name} gap={8}>
              <GroupTable draw={group} />
              <div className={classes.matches}>
                {group.matches.map((match) => (
                  <MatchCard key={match.id} match={match} onSelect={onSelectMatch} />
                ))}
              </div>
            </Stack>
          ),
        )}
      </div>
      <Pagination {...pagination} />
    </>
  );
}
