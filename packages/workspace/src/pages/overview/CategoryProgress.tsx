import { type CategoryOverview, joinDetails } from '@featherline/shared';
import { Group, Progress, Text } from '@mantine/core';
import { Link } from 'react-router';

import { CategoryTag, RowList, Section } from '@/components/ui';
import { getColor } from '@/theme/theme';

export function CategoryProgress({ categories }: { categories: CategoryOverview[] }) {
  return (
    <Section title="Entries by category">
      <RowList>
        {categories.map((category) => (
          <CategoryProgressRow key={category.id} category={category} />
        ))}
      </RowList>
    </Section>
  );
}

function CategoryProgressRow({ category }: { category: CategoryOverview }) {
  const { entryCount, approvedCount, maxEntries } = category;
  const pendingCount = entryCount - approvedCount;
  const detail = joinDetails(
    `${approvedCount} approved`,
    pendingCount > 0 && `${pendingCount} pending`,
    category.hasDraw && (category.hasPublishedDraw ? 'draw published' : 'draw in draft'),
  );

  return (
    <Link to={`../entries?category=${category.id}`}>
      <Group gap={8}>
        <Group flex="3 1 18rem" gap={8}>
          <Group miw={{ sm: 84 }}>
            <CategoryTag name={category.name} discipline={category.discipline} />
          </Group>
          <Text fz={13} c="dimmed">
            {detail}
          </Text>
        </Group>
        <Group flex="2 1 14rem" gap={8}>
          <Progress.Root aria-hidden flex={1} size={6}>
            <Progress.Section withAria={false} value={(100 * approvedCount) / maxEntries} />
            <Progress.Section withAria={false} value={(100 * pendingCount) / maxEntries} color={getColor('gold')} />
          </Progress.Root>
          <Text size="sm" fw={600} miw={76} ta="right">
            {entryCount} of {maxEntries}
          </Text>
        </Group>
      </Group>
    </Link>
  );
}
