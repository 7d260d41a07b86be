import type { MatchResponse } from '@featherline/shared';

export type DeskDialogKind = 'result' | 'tie' | 'padLink';

/** What every match's buttons need from the page. Dialogs live there, since a refetch can unmount a match's card. */
export interface DeskControls {
  freeCourtNames: string[];
  openDialog: (kind: DeskDialogKind, match: MatchResponse) => void;
}

export interface DeskMatchProps {
  match: MatchResponse;
  controls: DeskControls;
}
