import type { PlayerResponse } from '@featherline/shared';

import { Banner } from '@/components/ui';

export function CoverageNote({ player }: { player: PlayerResponse }) {
  return player.source === 'bwf' && <Banner message="Only imported BWF matches are included." />;
}
