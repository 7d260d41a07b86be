import type { UserResponse } from '@featherline/shared';
import { router } from 'expo-router';

import { Avatar, Column, DetailLine, Icon, RetryButton, Row, ScalePressable, Skeleton, Text } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useProfileQuery } from '@/queries/account';
import { openPlayer } from '@/utils/navigation';

const AVATAR_SIZE = 52;

export function ProfileHeader() {
  const { data: user, isError, refetch } = useProfileQuery();
  if (user) return <ProfileRow user={user} />;

  return isError ? (
    <Row wrap justify="space-between">
      <Text color="textMuted">Couldn’t load your profile</Text>
      <RetryButton onPress={refetch} />
    </Row>
  ) : (
    <Row gap="md">
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
      <Skeleton width="45%" height={18} />
    </Row>
  );
}

function ProfileRow({ user: { playerId, displayName, avatarUrl, clubName, email } }: { user: UserResponse }) {
  const { guardWrite } = useWriteGuard();

  function openProfile(): void {
    if (displayName) openPlayer(playerId);
    else guardWrite(() => router.push('/settings/profile'));
  }

  return (
    <ScalePressable onPress={openProfile}>
      <Row gap="md">
        <Avatar subject={{ name: displayName ?? email, avatarUrl }} size={AVATAR_SIZE} />
        <Column fill>
          <Text variant="heading" color={displayName ? 'text' : 'primary'} maxFontSizeMultiplier={1.5}>
            {displayName ?? 'Add your name'}
          </Text>
          <DetailLine icon="club" text={clubName ?? 'No club yet'} />
        </Column>
        <Icon name="forward" />
      </Row>
    </ScalePressable>
  );
}
