import { type EventResponse, formatCount, formatDateRange, joinDetails } from '@featherline/shared';
import { useContext } from 'react';

import { formatEventPhase } from '@/components/events/eventLabels';
import { FollowButton, FollowStar } from '@/components/follows/FollowButton';
import {
  CollapsibleHeader,
  Column,
  HeaderContent,
  HeroCard,
  IconButton,
  NavigationBar,
  Row,
  Skeleton,
  Tag,
  Text,
} from '@/components/ui';
import { IsScrolledContext } from '@/components/ui/screenContext';
import { radii } from '@/constants/theme';
import { shareAppPath } from '@/utils/share';

interface EventHeaderProps {
  event: EventResponse | undefined;
  isLoading: boolean;
  /** Leaves the space to a bracket. */
  isCompact: boolean;
}

export function EventHeader({ event, isLoading, isCompact }: EventHeaderProps) {
  const isHeroHidden = useContext(IsScrolledContext) || isCompact;
  const actions = event && (
    <>
      {isHeroHidden && <FollowStar target={{ ...event, type: 'event' }} />}
      <IconButton
        icon="share"
        accessibilityLabel="Share"
        onPress={() => shareAppPath(`/events/${event.id}`, event.name)}
      />
    </>
  );

  return (
    <>
      <NavigationBar title={isCompact ? event?.name : undefined} scrolledTitle={event?.name} actions={actions} />
      {isLoading && !isCompact && (
        <HeaderContent>
          <Skeleton height={134} radius={radii.card} />
        </HeaderContent>
      )}
      {event && !isCompact && (
        <CollapsibleHeader>
          <EventHero event={event} />
        </CollapsibleHeader>
      )}
    </>
  );
}

function EventHero({ event }: { event: EventResponse }) {
  const sizeLabel = joinDetails(
    event.categoryCount > 0 && formatCount(event.categoryCount, 'category', 'categories'),
    event.playerCount > 0 && formatCount(event.playerCount, 'player'),
  );

  return (
    <HeroCard>
      <Row>
        <Tag tone="brand" label={formatEventPhase(event).toUpperCase()} />
      </Row>
      <Text variant="heading" weight="800" color="onBrand" role="heading" style={{ fontSize: 22 }}>
        {event.name}
      </Text>
      <Row wrap justify="space-between">
        <Column fill style={{ minWidth: '55%' }}>
          <Text variant="label" weight="400" color="onBrand">
            {joinDetails(formatDateRange(event.startDate, event.endDate), event.venue || event.city)}
            {sizeLabel && `\n${sizeLabel}`}
          </Text>
        </Column>
        <FollowButton isCompact variant="onBrand" target={{ ...event, type: 'event' }} />
      </Row>
    </HeroCard>
  );
}
