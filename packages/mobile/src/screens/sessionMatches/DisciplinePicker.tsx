import { type Discipline, DISCIPLINES } from '@featherline/shared';
import { useState } from 'react';

import { Icon, OptionSheet, Row, ScalePressable, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

const SESSION_DISCIPLINES: Discipline[] = ['XD', 'MD', 'WD', 'MS', 'WS', '3v3'];
const OPTIONS = SESSION_DISCIPLINES.map((value) => ({ value, label: DISCIPLINES[value].label }));

interface DisciplinePickerProps {
  value: Discipline | undefined;
  onChange: (value: Discipline) => void;
}

export function DisciplinePicker({ value, onChange }: DisciplinePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value && DISCIPLINES[value].label;

  return (
    <>
      <ScalePressable
        aria-label={valueLabel && `Match type, ${valueLabel}`}
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
      >
        <Row style={{ gap: 0 }}>
          <Text variant="label" color="primary">
            {valueLabel ?? 'Match type'}
          </Text>
          <Icon name="dropdown" color="primary" />
        </Row>
      </ScalePressable>
      <OptionSheet
        title="Match type"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
