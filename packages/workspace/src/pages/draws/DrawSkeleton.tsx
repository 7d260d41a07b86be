import { SimpleGrid, Skeleton, Stack } from '@mantine/core';

const MATCH_COUNTS = [4, 2, 1];

export function DrawSkeleton() {
  return (
    <SimpleGrid cols={MATCH_COUNTS.length} spacing={28} maw={900}>
      {MATCH_COUNTS.map((matchCount) => (
        <Stack key={matchCount} justify="space-around" gap="xs">
          {Array.from({ length: matchCount }, (_, index) => (
            <Skeleton key={index} height={72} radius="lg" />
          ))}
        </Stack>
      ))}
    </SimpleGrid>
  );
}
