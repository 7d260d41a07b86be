import type { MatchResponse } from '@featherline/shared';
import { Box, Button, Card, Group, Stack, Text } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { Link } from 'react-router';

import { MatchSides } from '@/components/matches/MatchSummary';
import { EmptyState } from '@/components/ui';
import { getMatchDeskPath } from '@/utils/matchDayPaths';

/** A message above its scores and buttons, or beside them where there is room. */
export function SummaryLayout({ children, ...message }: ComponentProps<typeof EmptyState> & { children: ReactNode }) {
  return (
    <Group gap={0} p="sm" w="100%" maw={880} mx="auto">
      <Box flex="1 1 18rem">
        <EmptyState {...message} />
      </Box>
      <Stack gap="sm" flex="1 1 18rem" miw={0}>
        {children}
      </Stack>
    </Group>
  );
}

export function ScoreCard({ label, match, children }: { label?: string; match: MatchResponse; children?: ReactNode }) {
  return (
    <Card component="section" aria-label={label}>
      <Stack gap="xs">
        {label && (
          <Text size="xs" fw={600} c="dimmed">
            {label}
          </Text>
        )}
        <MatchSides match={match} />
        {children}
      </Stack>
    </Card>
  );
}

export function DeskLinkButton({ match, variant }: { match: MatchResponse; variant?: 'light' }) {
  return (
    <Button component={Link} to={getMatchDeskPath(match)} size="md" variant={variant}>
      Back to the match desk
    </Button>
  );
}
