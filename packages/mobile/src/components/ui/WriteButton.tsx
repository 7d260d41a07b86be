import { useWriteGuard } from '@/hooks/useWriteGuard';

import { Button, type ButtonProps } from './Button';

interface WriteButtonProps extends ButtonProps {
  /** Completes "Next: …" on the sign-in screen. */
  signInDescription?: string;
  /** Set when the action shows the user's name to other people. */
  requiresName?: boolean;
}

/** A button whose action needs a connection and an account; see `useWriteGuard`. */
export function WriteButton({ onPress, signInDescription, requiresName, ...props }: WriteButtonProps) {
  const { guardWrite, isOffline } = useWriteGuard({ requiresName });
  return <Button isDimmed={isOffline} onPress={() => guardWrite(onPress, signInDescription)} {...props} />;
}
