import type { PlayerResponse } from '@featherline/shared';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FollowButton } from '@/components/follows/FollowButton';
import { ModerationButton } from '@/components/moderation/ModerationButton';
import {
  Avatar,
  Button,
  CollapsibleHeader,
  Column,
  HeaderContent,
  Icon,
  NavigationBar,
  Row,
  ScalePressable,
  ShareButton,
  Skeleton,
  Tag,
  Text,
  WriteButton,
} from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useOwnPlayerId } from '@/queries/account';
import { openHeadToHead } from '@/screens/headToHead/comparison';

const AVATAR_SIZE = 68;
const NARROW_AVATAR_SIZE = 44;
const MIN_BUTTON_WIDTH = 160;

export function PlayerHeader({ player, isLoading }: { player: PlayerResponse | undefined; isLoading: boolean }) {
  const actions = player && (
    <>
      <ShareButton path={`/players/${player.id}`} title={player.name} />
      {player.source === 'platform' && !player.anonymised && (
        <ModerationButton subjectType="player" subjectId={player.id} author={player.userId ? player : undefined} />
      )}
    </>
  );

  return (
    <>
      <NavigationBar scrolledTitle={player?.name} actions={actions} />
      {isLoading && <ProfileSkeleton />}
      {player && (
        <CollapsibleHeader>
          <ProfileCard player={player} />
          <ProfileActions player={player} />
        </CollapsibleHeader>
      )}
    </>
  );
}

function ProfileCard({ player }: { player: PlayerResponse }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Row gap="md">
      <Avatar subject={player} size={isNarrow ? NARROW_AVATAR_SIZE : AVATAR_SIZE} />
      <Column fill gap="xs">
        <Text
          variant={isNarrow ? 'section' : 'heading'}
          weight="800"
          role="heading"
          maxFontSizeMultiplier={1.5}
          style={!isNarrow && styles.name}
        >
          {player.name}
        </Text>
        <Row wrap gap="xs">
          {player.source === 'bwf' && <Tag label="BWF" tone="info" />}
          {!!player.nationality && <Tag label={player.nationality} />}
          {!!player.clubName && <ClubLink player={player} />}
        </Row>
      </Column>
    </Row>
  );
}

/** A player whom an organiser entered by name has a club's name but no club to open. */
function ClubLink({ player: { clubId, clubName } }: { player: PlayerResponse }) {
  const content = (
    <Row gap="xs" style={styles.club}>
      <Icon name="club" size={16} />
      <Text color="textMuted">{clubName}</Text>
      {!!clubId && <Icon name="forward" size={16} />}
    </Row>
  );
  if (!clubId) return content;

  return (
    <ScalePressable
      role="link"
      hitSlop={spacing.md}
      onPress={() => router.push(`/clubs/${clubId}`)}
      style={styles.club}
    >
      {content}
    </ScalePressable>
  );
}

function ProfileActions({ player: { id, name, anonymised } }: { player: PlayerResponse }) {
  const ownPlayerId = useOwnPlayerId();
  const isOwnPlayer = id === ownPlayerId;
  const sides = ownPlayerId && !isOwnPlayer ? { sideA: [ownPlayerId], sideB: [id] } : { sideA: [id], sideB: [] };
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale };

  return (
    <Row wrap style={styles.actions}>
      {isOwnPlayer && (
        <WriteButton
          variant="secondary"
          icon="edit"
          label="Edit profile"
          onPress={() => router.push('/settings/profile')}
          style={buttonStyle}
        />
      )}
      {!isOwnPlayer && !anonymised && <FollowButton target={{ type: 'player', id, name }} style={buttonStyle} />}
      <Button
        variant="secondary"
        icon="headToHead"
        label="Head-to-head"
        onPress={() => openHeadToHead({ sideSize: 1, ...sides })}
        style={buttonStyle}
      />
    </Row>
  );
}

function ProfileSkeleton() {
  return (
    <HeaderContent>
      <Row gap="md">
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Column fill gap="sm">
          <Skeleton width="55%" height={20} />
          <Skeleton width="35%" />
        </Column>
      </Row>
      <Column style={styles.actions}>
        <Skeleton height={sizes.button} radius={radii.card} />
      </Column>
    </HeaderContent>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 24, lineHeight: 28 },
  club: { maxWidth: '100%' },
  actions: { marginTop: spacing.xs },
});
