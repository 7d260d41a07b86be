import { router } from 'expo-router';

import { ListRow, RowGroup } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useIsSignedIn } from '@/store/auth';

export function MeLinks() {
  const isSignedIn = useIsSignedIn();
  const { guardWrite } = useWriteGuard();

  return (
    <RowGroup>
      {isSignedIn && <ListRow icon="calendar" title="My matches" onPress={() => router.push('/me/matches')} />}
      {isSignedIn && <ListRow icon="star" title="Following" onPress={() => router.push('/me/following')} />}
      <ListRow
        icon="clipboard"
        title="Organise a tournament"
        onPress={() => guardWrite(() => router.push('/organise'), 'organising a tournament')}
      />
    </RowGroup>
  );
}
