import { router } from 'expo-router';

import { FollowablePlayerRow } from '@/components/follows/FollowablePlayerRow';
import { PopularPlayers } from '@/components/players/PopularPlayers';
import { Button, Column, EmptyState } from '@/components/ui';

interface FollowSuggestionsProps {
  hasFeedItems: boolean;
  onShowFeed: () => void;
}

/** Only the button changes when the feed fills, so that the rows below it do not move. */
export function FollowSuggestions({ hasFeedItems, onShowFeed }: FollowSuggestionsProps) {
  return (
    <Column>
      <EmptyState
        icon="shuttle"
        title="Your feed starts with a follow"
        message="Scores and results from the players and tournaments you follow show up here."
        action={
          hasFeedItems ? (
            <Button label="Show my feed" onPress={onShowFeed} />
          ) : (
            <Button label="Follow players" onPress={() => router.push('/search')} />
          )
        }
      />
      <PopularPlayers renderRow={(player) => <FollowablePlayerRow key={player.id} player={player} />} />
    </Column>
  );
}
