import type { SessionResponse } from '@featherline/shared';

import type { SessionPhase } from './sessionPhase';

export interface SessionProps {
  session: SessionResponse;
  phase: SessionPhase;
}
