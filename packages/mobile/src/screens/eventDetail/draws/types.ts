import type { DrawResponse } from '@featherline/shared';
import type { ReactNode } from 'react';

import type { useDrawsQuery } from '@/queries/events';

export interface DrawViewProps {
  draw: DrawResponse;
  query: ReturnType<typeof useDrawsQuery>;
  header: ReactNode;
}
