import type { ReactNode } from 'react';

import { openSignIn, useIsSignedIn } from '@/store/auth';

import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ScrollContent } from './ScrollContent';

export type SignInPrompt = Pick<EmptyStateProps, 'icon' | 'title' | 'message'>;

/** The signed-out state of a screen body that needs an account. */
export function SignInGate({ children, ...emptyStateProps }: SignInPrompt & { children: ReactNode }) {
  const isSignedIn = useIsSignedIn();
  if (isSignedIn) return children;

  return (
    <ScrollContent>
      <EmptyState {...emptyStateProps} action={<Button label="Sign in" onPress={openSignIn} />} />
    </ScrollContent>
  );
}
