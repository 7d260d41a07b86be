import type { ManagedEventResponse } from '@featherline/shared';
import { useOutletContext } from 'react-router';

/** The event of any page under `EventLayout`, which keeps it current. */
export function useManagedEvent(): ManagedEventResponse {
  return useOutletContext<ManagedEventResponse>();
}
