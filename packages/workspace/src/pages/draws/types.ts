import type { MatchResponse } from '@featherline/shared';

export interface StageProps {
  isEditing: boolean;
  /** The entry that is selected in the search field. */
  selectedEntryId: string | null;
  onSelectMatch: ((match: MatchResponse) => void) | undefined;
}
