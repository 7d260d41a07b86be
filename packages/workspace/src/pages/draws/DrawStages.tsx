import type { CategoryResponse, ManagedDrawPage, MatchResponse } from '@featherline/shared';
import { Group, SegmentedControl, Select, Text } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useState } from 'react';

import { formatSlotName } from '@/components/draws/slots';
import { MatchDialog } from '@/components/results/MatchDialog';
import { Banner, Icon } from '@/components/ui';

import { ChampionCard } from './ChampionCard';
import { findCategoryWinner, formatDrawProgress, listEntrySlots } from './drawSummary';
import { SlotEditor } from './editing/SlotEditor';
import { GroupStage } from './GroupStage';
import { KnockoutStage } from './KnockoutStage';

const STAGE_OPTIONS = [
  { value: 'groups', label: 'Groups' },
  { value: 'knockout', label: 'Knockout' },
];

interface DrawStagesProps {
  category: CategoryResponse;
  drawPage: ManagedDrawPage;
  isEditing: boolean;
}

export function DrawStages({ category, drawPage, isEditing }: DrawStagesProps) {
  const { items: draws, isPublished, isOutdated } = drawPage;
  const groups = draws.filter((draw) => draw.drawType === 'group');
  const knockout = draws.find((draw) => draw.drawType === 'knockout');
  const isKnockoutFilled = knockout?.slots.every((slot) => slot.entryId !== null || slot.isBye);

  const [stage, setStage] = useState(isKnockoutFilled || groups.length === 0 ? 'knockout' : 'groups');
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const [selectedMatch, setSelectedMatch] = useState<MatchResponse>();

  const winner = findCategoryWinner(draws);
  const stageProps = { isEditing, selectedEntryId, onSelectMatch: isEditing ? undefined : setSelectedMatch };

  return (
    <>
      {isOutdated && (
        <Banner
          tone="warning"
          message="The entries or seeds have changed since this draft. Make it again to publish it."
        />
      )}
      {winner && <ChampionCard categoryName={category.name} champion={winner} />}

      <Group gap="sm">
        {knockout && groups.length > 0 && (
          <SegmentedControl aria-label="Stage" data={STAGE_OPTIONS} value={stage} onChange={setStage} />
        )}
        <Text size="sm" c="dimmed" flex="1 1 14rem">
          {isEditing
            ? 'To swap two positions, drag one onto the other, or select one and then the other.'
            : formatDrawProgress(draws)}
        </Text>
        <Select
          aria-label="Find in the draw"
          placeholder="Find in the draw"
          w={{ base: '100%', sm: 260 }}
          leftSection={<Icon path={mdiMagnify} />}
          searchable
          clearable
          selectFirstOptionOnChange
          limit={30}
          nothingFoundMessage="Nobody by that name"
          data={listEntrySlots(draws).map(([entryId, slot]) => ({ value: entryId, label: formatSlotName(slot) }))}
          value={selectedEntryId}
          onChange={setSelectedEntryId}
        />

        <SlotEditor key={`${stage}/${isEditing}`} category={category} isPublished={isPublished}>
          {knockout && stage === 'knockout' ? (
            <KnockoutStage key={selectedEntryId} draw={knockout} {...stageProps} />
          ) : (
            <GroupStage groups={groups} {...stageProps} />
          )}
        </SlotEditor>
      </Group>

      {selectedMatch && <MatchDialog match={selectedMatch} onClose={() => setSelectedMatch(undefined)} />}
    </>
  );
}
