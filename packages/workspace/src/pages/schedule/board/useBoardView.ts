import { getCalendarDate, type ScheduleBoardResponse } from '@featherline/shared';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import type { Slot } from '../draft/draftChanges';
import { focusBoardMatch, scrollToCurrentPlay } from './boardElements';
import { buildDayLayout, groupMatchesByDate } from './boardLayout';

/** A narrow screen shows one pane at a time. */
type Pane = 'board' | 'aside';

export type BoardViewState = ReturnType<typeof useBoardView>;

/** The day that the board shows, which defaults to today during the event, and its layout. */
export function useBoardView(board: ScheduleBoardResponse, initialPane: Pane = 'board') {
  const [requestedDate, setDate] = useState(() => getCalendarDate(Date.now(), board.settings.timeZone));
  const [pane, setPane] = useState(initialPane);
  const [focusRequest, setFocusRequest] = useState<{ matchId: string }>();

  const day = useMemo(() => {
    const matchesByDate = groupMatchesByDate(board);
    const dates = [...matchesByDate.keys()];
    const date = matchesByDate.has(requestedDate) ? requestedDate : (dates[0] ?? requestedDate);
    return { dates, date, layout: buildDayLayout(board, date, matchesByDate.get(date) ?? []) };
  }, [board, requestedDate]);

  useLayoutEffect(() => scrollToCurrentPlay(), [day.date, pane]);

  useEffect(() => {
    if (focusRequest) focusBoardMatch(focusRequest.matchId);
  }, [focusRequest]);

  /** Shows the day of `slot`, and focuses the match once it has rendered there. */
  function revealMatch(matchId: string, slot: Slot) {
    if (slot.scheduledAt) setDate(getCalendarDate(slot.scheduledAt, board.settings.timeZone));
    setPane('board');
    setFocusRequest({ matchId });
  }

  return { ...day, pane, setDate, setPane, revealMatch };
}
