import { router } from 'expo-router';

import { IconButton, Screen, TitleBar } from '@/components/ui';
import { useUnreadCount } from '@/queries/notifications';
import { useIsSignedIn } from '@/store/auth';

import { Feed } from './Feed';
import { GuestFeed } from './GuestFeed';
import { MatchPanes } from './MatchPanes';

export function DiscoverScreen() {
  const isSignedIn = useIsSignedIn();
  const List = isSignedIn ? Feed : GuestFeed;
  const actions = (
    <>
      <IconButton icon="search" accessibilityLabel="Search" onPress={() => router.push('/search')} />
      {isSignedIn && <InboxButton />}
    </>
  );

  return (
    <MatchPanes
      renderList={(listProps) => (
        <Screen header={<TitleBar title="Discover" actions={actions} />}>
          <List {...listProps} />
        </Screen>
      )}
    />
  );
}

function InboxButton() {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell"
      accessibilityLabel={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
