import type { MatchSide } from '@featherline/shared';

import { AvatarStack, IconDisc } from '@/components/ui';

export function SideAvatars({ side, size = 20 }: { side: MatchSide; size?: number }) {
  const { players, label, entryId } = side;
  if (label && entryId) return <AvatarStack subjects={[{ name: label }]} size={size} />;
  if (players.length === 0) return <IconDisc icon="waiting" tone="neutral" size={size} />;

  const nationality = players[0]?.nationality;
  const hasSharedFlag = Boolean(nationality) && players.every((player) => player.nationality === nationality);
  return <AvatarStack subjects={hasSharedFlag ? players.slice(0, 1) : players} size={size} />;
}
