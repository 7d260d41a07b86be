import type { MatchResponse } from '@featherline/shared';
import { Card, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { MatchSummary } from '@/components/matches/MatchSummary';
import { Banner } from '@/components/ui';

interface ResultConflictProps {
  message: string;
  match: MatchResponse;
  /** The buttons that resolve the conflict. */
  children: ReactNode;
}

/** Presents a 409 response together with the match that it carries. */
export function ResultConflict({ message, match, children }: ResultConflictProps) {
  return (
    <Card padding="sm">
      <Stack gap="sm">
        <Banner tone="warning" message={message} />
        <MatchSummary match={match} />
        <Group gap={8} grow preventGrowOverflow={false}>
          {children}
        </Group>
      </Stack>
    </Card>
  );
}
