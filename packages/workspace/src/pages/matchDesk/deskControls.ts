import type { MatchResponse } from '@featherline/shared';

export type DeskDialogKind = 'result' | 'tie' | 'padLink';

/** What each card and row needs from the page. The page renders the dialogs, since a refetch can unmount a card. */
export interface DeskControls {
  freeCourtNames: string[];
  activeMatches: MatchResponse[];
  openDialog: (kind: DeskDialogKind, match: MatchResponse) => void;
}

export interface DeskMatchProps {
  match: MatchResponse;
  controls: DeskControls;
}
