import { type CategoryResponse, formatCount } from '@featherline/shared';

import { Tag } from '@/components/ui';

export function CapacityTag({ category }: { category: CategoryResponse }) {
  const remainingCount = category.maxEntries - category.entryCount;
  if (remainingCount <= 0) return <Tag tone="warning" label="Category full" />;
  return <Tag label={`${formatCount(remainingCount, 'place')} left`} />;
}
