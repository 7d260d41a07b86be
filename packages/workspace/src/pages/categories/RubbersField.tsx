import { DISCIPLINES } from '@featherline/shared';
import { Button, Input, Pill } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useController, type UseFormReturn } from 'react-hook-form';

import { ActionMenu, Icon } from '@/components/ui';

import { type CategoryFormValues, type Rubber, STANDARD_DISCIPLINES } from './categoryForm';

const RUBBER_CHOICES: Rubber[] = [...STANDARD_DISCIPLINES, '3v3'];

export function RubbersField({ form }: { form: UseFormReturn<CategoryFormValues> }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'rubbers',
    rules: { required: 'Add at least one rubber' },
  });
  const { value: rubbers, onChange } = field;

  return (
    <Input.Wrapper label="Rubbers in a tie, in order of play" labelElement="div" error={fieldState.error?.message}>
      <Pill.Group size="lg" gap={6} my={6}>
        {rubbers.map((rubber, index) => (
          <Pill
            key={index}
            fz="sm"
            fw={600}
            withRemoveButton
            removeButtonProps={{ 'aria-label': `Remove rubber ${index + 1}`, 'aria-hidden': false, tabIndex: 0 }}
            onRemove={() => onChange(rubbers.toSpliced(index, 1))}
          >
            {index + 1}. {rubber}
          </Pill>
        ))}
        <ActionMenu
          label="Add a rubber"
          actions={RUBBER_CHOICES.map((rubber) => ({
            label: DISCIPLINES[rubber].label,
            icon: mdiPlus,
            onClick: () => onChange([...rubbers, rubber]),
          }))}
          target={
            <Button variant="light" size="xs" radius="xl" leftSection={<Icon path={mdiPlus} size={16} />}>
              Add a rubber
            </Button>
          }
        />
      </Pill.Group>
    </Input.Wrapper>
  );
}
