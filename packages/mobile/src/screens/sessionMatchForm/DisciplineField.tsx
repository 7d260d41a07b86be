import type { Discipline } from '@featherline/shared';

import { getSideSize } from '@/components/sessions/lineUp';
import { Chip, ChipRow, Column, SegmentedControl } from '@/components/ui';
import { SIDE_SIZE_OPTIONS } from '@/constants/sideSizes';

const VARIANTS: { discipline: Discipline; label: string }[] = [
  { discipline: 'MS', label: 'Men’s' },
  { discipline: 'WS', label: 'Women’s' },
  { discipline: 'XD', label: 'Mixed' },
  { discipline: 'MD', label: 'Men’s' },
  { discipline: 'WD', label: 'Women’s' },
];

function listVariants(sideSize: number) {
  return VARIANTS.filter(({ discipline }) => getSideSize(discipline) === sideSize);
}

export function DisciplineField({ value, onChange }: { value: Discipline; onChange: (value: Discipline) => void }) {
  return (
    <Column gap="xs">
      <SegmentedControl
        options={SIDE_SIZE_OPTIONS}
        value={getSideSize(value)}
        onChange={(sideSize) => onChange(listVariants(sideSize)[0]?.discipline ?? '3v3')}
      />
      <ChipRow>
        {listVariants(getSideSize(value)).map(({ discipline, label }) => (
          <Chip key={discipline} label={label} isSelected={discipline === value} onPress={() => onChange(discipline)} />
        ))}
      </ChipRow>
    </Column>
  );
}
