import type { SessionResponse } from '@featherline/shared';

import { formatShortName } from '@/components/sessions/lineUp';
import { useSetSittingOut } from '@/components/sessions/useSetSittingOut';
import { Button, Row, Text } from '@/components/ui';

export function SittingOutList({ session }: { session: SessionResponse }) {
  const setSittingOut = useSetSittingOut(session.id);
  const roster = session.attendees.map(({ player }) => player);
  const sittingOutAttendees = session.attendees.filter(({ isSittingOut }) => isSittingOut);
  if (sittingOutAttendees.length === 0) return null;

  return (
    <Row wrap>
      <Text variant="caption" color="textMuted">
        Sitting out
      </Text>
      {sittingOutAttendees.map(({ player }) => (
        <Button
          key={player.id}
          isCompact
          variant="secondary"
          icon="add"
          label={formatShortName(player, roster)}
          accessibilityLabel={`Bring back ${player.name}`}
          onPress={() => setSittingOut(player.id, false)}
        />
      ))}
    </Row>
  );
}
