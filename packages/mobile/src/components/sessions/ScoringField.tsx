import { formatScoring, SCORING_PRESETS, type ScoringResponse } from '@featherline/shared';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { Chip, Column, Field, Row, SegmentedControl, TextField } from '@/components/ui';

import { BEST_OF_VALUES, buildScoringValues, type ScoringValues } from './formValues';

const BEST_OF_OPTIONS = BEST_OF_VALUES.map((value) => ({
  value,
  label: value === 1 ? 'One game' : `Best of ${value}`,
}));

const POINT_FIELDS = [
  { name: 'gameTarget', label: 'Play to', hint: 'With a 2-point lead' },
  { name: 'pointCap', label: 'Cap', hint: 'Wins outright' },
] as const;

interface ScoringFieldProps {
  value: ScoringValues;
  onChange: (value: ScoringValues) => void;
  errors: FieldErrors<{ scoring: ScoringValues }>['scoring'];
}

export function ScoringField(props: ScoringFieldProps) {
  const { value, onChange } = props;
  const matchingPreset = SCORING_PRESETS.find((preset) => matchesPreset(value, preset));
  const [isCustom, setIsCustom] = useState(!matchingPreset);

  function selectPreset(preset: ScoringResponse): void {
    setIsCustom(false);
    onChange(buildScoringValues(preset));
  }

  return (
    <Field label="Scoring">
      <Row wrap style={{ rowGap: 0 }}>
        {SCORING_PRESETS.map((preset) => (
          <Chip
            key={formatScoring(preset)}
            label={formatScoring(preset)}
            isSelected={!isCustom && preset === matchingPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip label="Custom" isSelected={isCustom} onPress={() => setIsCustom(true)} />
      </Row>
      {isCustom && <CustomScoringFields {...props} />}
    </Field>
  );
}

function CustomScoringFields({ value, onChange, errors }: ScoringFieldProps) {
  return (
    <Column gap="md">
      <SegmentedControl<number>
        options={BEST_OF_OPTIONS}
        value={value.bestOf}
        onChange={(bestOf) => onChange({ ...value, bestOf })}
      />
      <Row gap="md" align="flex-start">
        {POINT_FIELDS.map(({ name, ...fieldProps }) => (
          <Column key={name} fill>
            <TextField
              {...fieldProps}
              inputMode="numeric"
              maxLength={3}
              value={value[name]}
              error={errors?.[name]?.message}
              onChangeText={(text) => onChange({ ...value, [name]: text })}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

function matchesPreset({ gameTarget, pointCap, bestOf }: ScoringValues, preset: ScoringResponse): boolean {
  return Number(gameTarget) === preset.gameTarget && Number(pointCap) === preset.pointCap && bestOf === preset.bestOf;
}
