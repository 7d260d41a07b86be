import type { CategoryResponse, ManagedEntryResponse } from '@featherline/shared';
import { Button, Group, Pagination, Text } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiClose } from '@mdi/js';
import { useState } from 'react';

import { formatEntryClubs, formatEntryName } from '@/components/entries/entryLabels';
import { SideLabel } from '@/components/matches/SideLabel';
import { IconButton, RowList, SearchInput, Section, Tag } from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useSetSeedsMutation } from '@/queries/draws';
import { matchesSearchQuery } from '@/utils/search';

const ENTRIES_PER_PAGE = 16;

interface SeedingProps {
  category: CategoryResponse;
  /** The approved entries, in seed order. */
  entries: ManagedEntryResponse[];
  suggestedSeedCount: number;
}

export function Seeding({ category, entries, suggestedSeedCount }: SeedingProps) {
  const setSeeds = useSetSeedsMutation(category);
  // The latest request is rendered optimistically, so that consecutive edits build on each other.
  const requestedIds = setSeeds.isPending ? setSeeds.variables.body.entryIds : undefined;
  const seededEntries = requestedIds
    ? requestedIds.flatMap((entryId) => entries.filter(({ id }) => id === entryId))
    : entries.filter(({ seed }) => seed !== null);
  const seededIds = seededEntries.map(({ id }) => id);

  function saveSeeds(entryIds: string[]) {
    setSeeds.mutate({ params: { path: { categoryId: category.id } }, body: { entryIds } });
  }

  function moveSeed(entryId: string, targetIndex: number) {
    saveSeeds(seededIds.filter((id) => id !== entryId).toSpliced(targetIndex, 0, entryId));
  }

  const countTag = (
    <Tag
      label={`${seededIds.length} seeded · ${suggestedSeedCount} suggested`}
      tone={seededIds.length === suggestedSeedCount ? 'success' : 'neutral'}
    />
  );

  return (
    <>
      <Section title="Seeds" action={countTag}>
        <RowList>
          {seededEntries.map((entry, index) => (
            <Group key={entry.id} gap={2} wrap="nowrap" py={6} pr={6}>
              <Text fw={800} miw={26}>
                {requestedIds ? index + 1 : entry.seed}
              </Text>
              <EntryLabel entry={entry} />
              <IconButton
                label={`Move ${formatEntryName(entry)} up`}
                icon={mdiArrowUp}
                disabled={index === 0}
                onClick={() => moveSeed(entry.id, index - 1)}
              />
              <IconButton
                label={`Move ${formatEntryName(entry)} down`}
                icon={mdiArrowDown}
                disabled={index === seededIds.length - 1}
                onClick={() => moveSeed(entry.id, index + 1)}
              />
              <IconButton
                label={`Unseed ${formatEntryName(entry)}`}
                icon={mdiClose}
                onClick={() => saveSeeds(seededIds.toSpliced(index, 1))}
              />
            </Group>
          ))}
          {seededIds.length === 0 && (
            <Text size="sm" c="dimmed" p="md">
              No seeds yet. Seed the strongest entries below, best first, so that they meet late.
            </Text>
          )}
        </RowList>
      </Section>

      <UnseededEntries
        entries={entries.filter(({ id }) => !seededIds.includes(id))}
        onSeed={(entryId) => saveSeeds([...seededIds, entryId])}
      />
    </>
  );
}

function UnseededEntries({ entries, onSeed }: { entries: ManagedEntryResponse[]; onSeed: (entryId: string) => void }) {
  const [query, setQuery] = useState('');
  const filteredEntries = entries.filter((entry) =>
    matchesSearchQuery(`${formatEntryName(entry)} ${formatEntryClubs(entry)}`, query),
  );
  const { pageItems, pagination } = usePagedItems(filteredEntries, ENTRIES_PER_PAGE);
  if (entries.length === 0) return null;

  const searchField = (
    <SearchInput
      aria-label="Search entries"
      placeholder="Name or club"
      w={180}

      value={query}
      onChange={(event) => setQuery(event.currentTarget.value)}
    />
  );

  return (
    <Section title={`Unseeded (${entries.length})`} action={searchField}>
      <RowList>
        {pageItems.map((entry) => (
          <Group key={entry.id} wrap="nowrap" py={8}>
            <EntryLabel entry={entry} />
            <Button
              variant="light"
              size="xs"
              aria-label={`Seed ${formatEntryName(entry)}`}
              onClick={() => onSeed(entry.id)}
            >
              Seed
            </Button>
          </Group>
        ))}
        {pageItems.length === 0 && (
          <Text size="sm" c="dimmed" p="md">
            No unseeded entry has that name or club.
          </Text>
        )}
      </RowList>
      <Pagination {...pagination} />
    </Section>
  );
}

function EntryLabel({ entry }: { entry: ManagedEntryResponse }) {
  const side = {
    entryId: entry.id,
    players: entry.members.map(({ player }) => player),
    label: entry.teamName,
    seed: null,
  };
  return <SideLabel side={side} detail={formatEntryClubs(entry)} />;
}
