import { useWriteGuard } from '@/hooks/useWriteGuard';

import { Button, type ButtonProps } from './Button';

interface WriteButtonProps extends ButtonProps {
  /** Completes "Next: …" on the sign-in screen. */
  signInDescription?: string;
}

/** A button whose action needs a connection and an account; see `useWriteGuard`. */
export function WriteButton({ onPress, signInDescription, ...props }: WriteButtonProps) {
  const { guardWrite, isOffline } = useWriteGuard();
  return <Button isDimmed={isOffline} onPress={() => guardWrite(onPress, signInDescription)} {...props} />;
}
