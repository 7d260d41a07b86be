import type { DrawResponse } from '@featherline/shared';
import { NativeSelect, SegmentedControl } from '@mantine/core';
import { useEffect, useRef, useState } from 'react';

import { Bracket } from '@/components/draws/Bracket';
import { buildBracketSections } from '@/components/draws/bracketSections';

import { SlotList } from './editing/SlotList';
import classes from './Stage.module.css';
import type { StageProps } from './types';

// Bounds the rendered cards to 63, whatever the size of the draw.
const SLOTS_PER_SECTION = 64;

export function KnockoutStage({
  draw,
  isEditing,
  selectedEntryId,
  onSelectMatch,
}: StageProps & { draw: DrawResponse }) {
  const selectedSlotIndex = draw.slots.findIndex(
    (slot) => selectedEntryId !== null && slot.entryId === selectedEntryId,
  );
  const [sectionIndex, setSectionIndex] = useState(Math.floor(Math.max(0, selectedSlotIndex) / SLOTS_PER_SECTION));
  const [firstRoundIndex, setFirstRoundIndex] = useState(0);
  const scrollerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!selectedEntryId) return;
    scrollerRef.current?.querySelector('[data-highlighted="true"]')?.scrollIntoView({ block: 'center' });
  }, [selectedEntryId]);

  const sections = buildBracketSections(draw, SLOTS_PER_SECTION);
  const rounds = (sections[sectionIndex] ?? sections[0])?.rounds ?? [];

  function selectSection(index: number) {
    setSectionIndex(index);
    setFirstRoundIndex(0);
  }

  return (
    <>
      {sections.length > 1 && (
        <NativeSelect
          aria-label="Part of the draw"
          data={sections.map(({ name }, index) => ({ value: String(index), label: name }))}
          value={String(sectionIndex)}
          onChange={(event) => selectSection(Number(event.currentTarget.value))}
        />
      )}
      {!isEditing && rounds.length > 2 && (
        <SegmentedControl
          aria-label="Show from round"
          data={rounds.map(({ shortName }, index) => ({ value: index, label: shortName }))}
          value={firstRoundIndex}
          onChange={setFirstRoundIndex}
        />
      )}

      <div ref={scrollerRef} className={classes.scroller}>
        <Bracket
          draw={draw}
          rounds={rounds.slice(firstRoundIndex)}
          highlightedEntryId={selectedEntryId}
          onSelectMatch={onSelectMatch}
          renderSlots={isEditing ? (slots) => <SlotList slots={slots} /> : undefined}
        />
      </div>
    </>
  );
}
