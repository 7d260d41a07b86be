import type { EventResponse } from '@featherline/shared';

import { Banner } from '@/components/ui';

export function CoverageBanner({ event }: { event: EventResponse }) {
  return event.source === 'bwf' && <Banner message="BWF coverage is limited to imported data." />;
}
