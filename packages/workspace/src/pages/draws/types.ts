import type { MatchResponse } from '@featherline/shared';

export interface StageProps {
  isEditing: boolean;
  /** The entry that is selected in the search field. */
  foundEntryId: string | null;
  onSelectMatch: ((match: MatchResponse) => void) | undefined;
}
