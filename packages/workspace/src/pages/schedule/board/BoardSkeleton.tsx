import { SimpleGrid, Skeleton, Stack } from '@mantine/core';

function renderSkeletons(count: number, height: number) {
  return Array.from({ length: count }, (_, index) => <Skeleton key={index} height={height} radius="md" />);
}

export function BoardSkeleton() {
  return (
    <Stack gap="sm">
      <SimpleGrid cols={{ base: 2, sm: 4 }} spacing={10}>
        {renderSkeletons(4, 64)}
      </SimpleGrid>
      <Skeleton height={34} width={190} radius="xl" />
      <SimpleGrid cols={{ base: 2, sm: 6 }} spacing={8}>
        {renderSkeletons(24, 80)}
      </SimpleGrid>
    </Stack>
  );
}
