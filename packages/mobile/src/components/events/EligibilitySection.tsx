import type { EventResponse } from '@featherline/shared';

import { Card, Section, Text } from '@/components/ui';

export function EligibilitySection({ event }: { event: EventResponse }) {
  if (event.eligibilityText === '') return null;

  return (
    <Section title="Who can enter">
      <Card>
        <Text selectable>{event.eligibilityText}</Text>
      </Card>
    </Section>
  );
}
