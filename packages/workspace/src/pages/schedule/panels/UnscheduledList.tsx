import type { BoardMatch } from '@featherline/shared';
import { Card, Pagination, Text, UnstyledButton } from '@mantine/core';
import { mdiDrag } from '@mdi/js';

import { SideLabel } from '@/components/matches/SideLabel';
import { CategoryTag, Icon, Section, Tag } from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';

import classes from '../board/BoardMatchCard.module.css';
import { isMovable } from '../draft/draftChanges';
import { formatBoardRound, formatMatchTitle, listSides } from '../scheduleLabels';

const PAGE_SIZE = 12;

interface UnscheduledListProps {
  matches: BoardMatch[];
  selectedMatchId?: string;
  isDropTarget?: boolean;
  onSelect?: (match: BoardMatch) => void;
}

/** Lists those of `matches` that still need a time. A match that is dropped here loses its time. */
export function UnscheduledList({ matches, selectedMatchId, isDropTarget, onSelect }: UnscheduledListProps) {
  const unscheduledMatches = matches.filter((match) => isMovable(match) && !match.scheduledAt);
  const { pageItems, pagination } = usePagedItems(unscheduledMatches, PAGE_SIZE);

  return (
    <div data-accepts-match>
      <Section title="Not scheduled" action={isDropTarget && <Tag label="Drop here" tone="primary" />}>
        {pageItems.map((match) => (
          <UnstyledButton
            key={match.id}
            className={`${classes.card} ${classes.unscheduled}`}
            aria-label={formatMatchTitle(match)}
            aria-pressed={match.id === selectedMatchId}
            data-match-id={match.id}
            disabled={!onSelect}
            onClick={() => onSelect?.(match)}
          >
            <span className={classes.heading}>
              <span className={classes.category}>
                <CategoryTag name={match.categoryName} discipline={match.discipline} />
              </span>
              <span className={classes.round}>{formatBoardRound(match)}</span>
              {onSelect && <Icon path={mdiDrag} color="textMuted" />}
            </span>
            {listSides(match).map((side, index) => (
              <SideLabel key={index} side={side} />
            ))}
          </UnstyledButton>
        ))}
        {unscheduledMatches.length === 0 && (
          <Card padding={14}>
            <Text fz={13} c="dimmed">
              Every match has a time.
            </Text>
          </Card>
        )}
        <Pagination {...pagination} siblings={0} />
      </Section>
    </div>
  );
}
