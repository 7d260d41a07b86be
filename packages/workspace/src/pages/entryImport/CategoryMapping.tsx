import type { CategoryLabelPreview } from '@featherline/shared';
import { Card, Group, NativeSelect, Stack, Text } from '@mantine/core';

import { RowText, Section } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { buildCategoryOptions } from '@/utils/forms';

import { changeMapping, type ImportOptionsProps } from './importOptions';

// A column of names that is mapped as the category gives a label for every row.
const MAX_LABEL_COUNT = 100;

export function CategoryMapping({
  labels,
  options,
  onChange,
}: ImportOptionsProps & { labels: CategoryLabelPreview[] }) {
  const categoryOptions = [
    { value: '', label: 'Choose…', disabled: true },
    ...buildCategoryOptions(useManagedEvent().categories),
  ];
  if (labels.length === 0) return null;

  function selectCategory(label: string, categoryId: string) {
    onChange(changeMapping(options, { categoryIds: { ...options.categoryIds, [label]: categoryId } }));
  }

  return (
    <Section title="Categories in the file">
      <Card>
        <Stack gap={8}>
          {labels.slice(0, MAX_LABEL_COUNT).map(({ label, categoryId }) => (
            <Group key={label} wrap="nowrap" gap={8}>
              <RowText title={label || 'Left blank'} />
              <NativeSelect
                aria-label={`Category for ${label || 'blank cells'}`}
                w="60%"
                data={categoryOptions}
                value={options.categoryIds?.[label] ?? categoryId ?? ''}
                error={!categoryId}
                onChange={(event) => selectCategory(label, event.currentTarget.value)}
              />
            </Group>
          ))}
          {labels.length > MAX_LABEL_COUNT && (
            <Text size="sm" c="dimmed">
              And {labels.length - MAX_LABEL_COUNT} more. Check which column holds the category.
            </Text>
          )}
        </Stack>
      </Card>
    </Section>
  );
}
