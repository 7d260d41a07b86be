import { CATEGORY_FORMAT_LABELS, formatScoring, SCORING_PRESETS } from '@featherline/shared';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { shallowEqual } from '@mantine/hooks';
import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FieldGrid } from '@/components/ui';
import { bindField, bindNumberField, buildOptions } from '@/utils/forms';

import type { CategoryFormValues } from './categoryForm';

const CUSTOM_LABEL = 'Custom';
const BEST_OF_OPTIONS = buildOptions({ '1': 'One game', '3': 'Best of 3', '5': 'Best of 5' });

export function FormatFields({ form }: { form: UseFormReturn<CategoryFormValues> }) {
  const [scoring, discipline] = useWatch({ control: form.control, name: ['scoring', 'discipline'] });
  const preset = SCORING_PRESETS.find((candidate) => shallowEqual(candidate, scoring));
  const [isCustomChosen, setIsCustomChosen] = useState(!preset);
  const isCustom = isCustomChosen || !preset;

  function selectScoring(label: string) {
    const selectedPreset = SCORING_PRESETS.find((candidate) => formatScoring(candidate) === label);
    setIsCustomChosen(!selectedPreset);
    if (selectedPreset) form.setValue('scoring', { ...selectedPreset }, { shouldDirty: true });
  }

  return (
    <>
      <FieldGrid>
        <NativeSelect {...bindField(form, 'format')} label="Format" data={buildOptions(CATEGORY_FORMAT_LABELS)} />
        <TextInput {...bindNumberField(form, 'maxEntries')} label="Entry limit" />
        <NativeSelect
          label="Scoring"
          data={[...SCORING_PRESETS.map(formatScoring), CUSTOM_LABEL]}
          value={isCustom ? CUSTOM_LABEL : formatScoring(scoring)}
          onChange={(event) => selectScoring(event.currentTarget.value)}
        />
        <TextInput
          {...bindNumberField(form, 'matchMinutes')}
          label="Minutes a match"
          description="Used to plan the schedule."
        />
      </FieldGrid>
      {(isCustom || discipline === '3v3') && (
        <SimpleGrid cols={{ base: 2, xs: 3 }}>
          <TextInput
            {...bindNumberField(form, 'scoring.gameTarget')}
            label="Game target"
            description="With a lead of two points."
          />
          <TextInput
            {...bindNumberField(form, 'scoring.pointCap')}
            label="Point cap"
            description="The first to reach it wins."
          />
          <NativeSelect
            {...bindField(form, 'scoring.bestOf', { valueAsNumber: true })}
            label="Games"
            data={BEST_OF_OPTIONS}
          />
        </SimpleGrid>
      )}
    </>
  );
}
