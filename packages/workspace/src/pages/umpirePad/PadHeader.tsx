import { formatScoring, joinDetails } from '@featherline/shared';
import { ActionIcon, Text, Title } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Icon } from '@/components/ui';
import type { PadState } from '@/rules/padState';
import { getMatchDeskPath } from '@/utils/matchDayPaths';

import { SyncStatus } from './SyncStatus';
import classes from './UmpirePad.module.css';

export function PadHeader({ pad, children }: { pad: PadState; children: ReactNode }) {
  const { match } = pad;

  return (
    <header className={classes.header}>
      <ActionIcon component={Link} to={getMatchDeskPath(match)} aria-label="Match desk" variant="subtle" size={44}>
        <Icon path={mdiArrowLeft} size={24} />
      </ActionIcon>
      <div>
        <Title fz="md" lineClamp={1}>
          {joinDetails(match.categoryName, match.round)}
        </Title>
        <Text size="xs" fw={500} c="dimmed" lineClamp={1}>
          {joinDetails(match.court, formatScoring(match.scoring))}
        </Text>
      </div>
      <SyncStatus pad={pad} />
      {children}
    </header>
  );
}
