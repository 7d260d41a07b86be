import { type ClubApplicationResponse, formatShortDate, getCalendarDate } from '@featherline/shared';

import { PlayerRow } from '@/components/players/PlayerRow';
import { CARD_PADDING, Column, Row, Text, WriteButton } from '@/components/ui';
import { useDecideApplicationMutation } from '@/queries/clubs';
import { showToast } from '@/store/toast';
import { openPlayer } from '@/utils/navigation';

export function ApplicationCard({
  application: { id, player, message, createdAt },
}: {
  application: ClubApplicationResponse;
}) {
  const approve = useDecideApplicationMutation('approve');
  const reject = useDecideApplicationMutation('reject');
  const request = { params: { path: { applicationId: id } } };
  const isDecided = [approve, reject].some(({ isPending, isSuccess }) => isPending || isSuccess);

  return (
    <>
      <PlayerRow
        player={player}
        detail={`Applied ${formatShortDate(getCalendarDate(createdAt))}`}
        onPress={() => openPlayer(player.id)}
      />
      <Column gap="md" style={{ padding: CARD_PADDING, paddingTop: 0 }}>
        {!!message && <Text selectable>{message}</Text>}
        <Row wrap>
          <WriteButton
            isCompact
            style={{ flexGrow: 1 }}
            label="Approve"
            accessibilityLabel={`Approve ${player.name}`}
            isBusy={approve.isPending}
            isDisabled={isDecided}
            onPress={() => approve.mutate(request, { onSuccess: () => showToast(`${player.name} has joined`) })}
          />
          <WriteButton
            isCompact
            style={{ flexGrow: 1 }}
            variant="secondary"
            label="Reject"
            accessibilityLabel={`Reject ${player.name}`}
            isBusy={reject.isPending}
            isDisabled={isDecided}
            onPress={() => reject.mutate(request, { onSuccess: () => showToast('Application rejected') })}
          />
        </Row>
      </Column>
    </>
  );
}
