import { flattenPages, formatCount } from '@featherline/shared';
import { useState } from 'react';

import { Column, QueryState, Row, RowGroup, Sheet, Skeleton, Text, TextButton } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useUpcomingSessionsQuery } from '@/queries/sessions';
import { getServices } from '@/services/registry';
import { useLocationStore } from '@/store/location';

import { SessionCard } from './SessionCard';
import { groupIntoPins } from './sessionGroups';

export function SessionMap({ onOpen }: { onOpen: (sessionId: string) => void }) {
  const { PinMap } = getServices();
  const coordinates = useLocationStore((state) => state.coordinates);
  const { query } = useUpcomingSessionsQuery(coordinates);
  const [expandedPinId, setExpandedPinId] = useState<string>();

  const sessions = flattenPages(query.data);
  const pins = groupIntoPins(sessions);
  const expandedPin = pins.find(({ id }) => id === expandedPinId);

  function openPin(pinId: string): void {
    const [firstSession, secondSession] = pins.find(({ id }) => id === pinId)?.sessions ?? [];
    if (secondSession) setExpandedPinId(pinId);
    else if (firstSession) onOpen(firstSession.id);
  }

  function openListedSession(sessionId: string): void {
    setExpandedPinId(undefined);
    onOpen(sessionId);
  }

  return (
    <QueryState
      query={query}
      skeleton={<Skeleton height={420} radius={radii.card} />}
      errorTitle="Couldn’t load sessions"
    >
      {() => (
        <Column fill>
          {PinMap && <PinMap pins={pins} fallbackCenter={coordinates} onPinPress={openPin} />}
          <Row justify="center" gap="md" style={{ padding: spacing.md }}>
            <Text variant="caption" color="textMuted">
              {formatCaption(pins.length, sessions.filter(({ lat }) => lat === null).length)}
            </Text>
            {query.hasNextPage && (
              <TextButton label={query.isFetchNextPageError ? 'Retry' : 'Show more'} onPress={query.fetchNextPage} />
            )}
          </Row>
          {expandedPin && (
            <Sheet title={expandedPin.title} isOpen onClose={() => setExpandedPinId(undefined)}>
              <RowGroup>
                {expandedPin.sessions.map((session) => (
                  <SessionCard key={session.id} session={session} showsDate onOpen={openListedSession} />
                ))}
              </RowGroup>
            </Sheet>
          )}
        </Column>
      )}
    </QueryState>
  );
}

function formatCaption(pinCount: number, unpinnedCount: number): string {
  if (unpinnedCount > 0) return `See Nearby for ${formatCount(unpinnedCount, 'session')} without a pin`;
  return pinCount > 0 ? 'Tap a pin to open its session' : 'No sessions on the map yet';
}
