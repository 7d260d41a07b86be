import { type EventResponse, formatCount, formatDateRange, joinDetails } from '@featherline/shared';
import { useContext } from 'react';

import { formatEventPhase } from '@/components/events/eventLabels';
import { FollowButton, FollowStar } from '@/components/follows/FollowButton';
import {
  CollapsibleHeader,
  Column,
  HeaderContent,
  HeroCard,
  NavigationBar,
  Row,
  ShareButton,
  Skeleton,
  Tag,
  Text,
} from '@/components/ui';
import { DetailPaneContext, IsScrolledContext } from '@/components/ui/screenContext';
import { radii, spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface EventHeaderProps {
  event: EventResponse | undefined;
  isLoading: boolean;
  /** Hides the hero, to leave more height for a bracket. */
  isCompact: boolean;
}

export function EventHeader({ event, isLoading, isCompact }: EventHeaderProps) {
  const isHeroHidden = useContext(IsScrolledContext) || isCompact;
  // Large text can push the hero's Follow button below the header's maximum height.
  const hasFollowStar = useIsNarrowLayout() || isHeroHidden;
  // A detail pane has no Back button, so the hero replaces the bar there.
  const hasBar = !useContext(DetailPaneContext) || hasFollowStar;

  const actions = event && (
    <>
      {hasFollowStar && <FollowStar target={{ ...event, type: 'event' }} />}
      <ShareButton path={`/events/${event.id}`} title={event.name} />
    </>
  );

  return (
    <>
      {hasBar ? (
        <NavigationBar title={isCompact ? event?.name : undefined} scrolledTitle={event?.name} actions={actions} />
      ) : (
        <Column style={{ height: spacing.lg }} />
      )}
      {isLoading && !isCompact && (
        <HeaderContent>
          <Skeleton height={134} radius={radii.card} />
        </HeaderContent>
      )}
      {event && !isCompact && (
        <CollapsibleHeader>
          <EventHero event={event} hasShareButton={!hasBar} />
        </CollapsibleHeader>
      )}
    </>
  );
}

function EventHero({ event, hasShareButton }: { event: EventResponse; hasShareButton: boolean }) {
  const sizeLabel = joinDetails(
    event.categoryCount > 0 && formatCount(event.categoryCount, 'category', 'categories'),
    event.playerCount > 0 && formatCount(event.playerCount, 'player'),
  );

  return (
    <HeroCard>
      <Row justify="space-between">
        <Tag tone="brand" label={formatEventPhase(event).toUpperCase()} />
        {hasShareButton && (
          <Column style={{ margin: -spacing.md }}>
            <ShareButton path={`/events/${event.id}`} title={event.name} color="onBrand" />
          </Column>
        )}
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
