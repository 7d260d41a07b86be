import { useWindowDimensions } from 'react-native';

import { Button, type ButtonProps, IconButton } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { getCachedProfile } from '@/queries/account';
import { type FollowTarget, useFollowMutation, useIsFollowed } from '@/queries/follows';
import { playTapHaptic } from '@/utils/haptics';

// Fits either label, so that a tap does not rewrap the text beside the button and move the content below it.
const LABEL_WIDTH = 64;
const ICON_AND_PADDING_WIDTH = 46;

interface FollowButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact' | 'style'> {
  target: FollowTarget;
}

export function FollowButton({ target, style, ...buttonProps }: FollowButtonProps) {
  const { isFollowed, isOffline, label, toggleFollow } = useFollowToggle(target);
  const minWidth = ICON_AND_PADDING_WIDTH + LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${target.name}`}
      icon={isFollowed ? 'check' : 'add'}
      variant={isFollowed ? 'secondary' : 'primary'}
      isDimmed={isOffline}
      onPress={toggleFollow}
      style={[{ minWidth }, style]}
      {...buttonProps}
    />
  );
}

export function FollowStar({ target }: { target: FollowTarget }) {
  const { isFollowed, label, toggleFollow } = useFollowToggle(target);
  return (
    <IconButton
      icon={isFollowed ? 'starFilled' : 'star'}
      color={isFollowed ? 'primary' : 'text'}
      accessibilityLabel={`${label} ${target.name}`}
      onPress={toggleFollow}
    />
  );
}

function useFollowToggle(target: FollowTarget) {
  const { guardWrite, isOffline } = useWriteGuard();
  const isFollowed = useIsFollowed(target);
  const followMutation = useFollowMutation();

  function toggleFollow(): void {
    // Fixed at the tap: a guest's tap resumes as "follow", even if their account already follows the target.
    const change = { target, isFollowed: !isFollowed };
    guardWrite(() => {
      // The guest may have signed in as the player whose page this is.
      if (target.id === getCachedProfile()?.playerId) return;
      playTapHaptic();
      followMutation.mutate(change);
    }, `following ${target.name}`);
  }

  return { isFollowed, isOffline, label: isFollowed ? 'Following' : 'Follow', toggleFollow };
}
