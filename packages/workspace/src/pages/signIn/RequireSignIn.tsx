import { Outlet, useMatch } from 'react-router';

import { useProfileQuery } from '@/queries/account';
import { useAuthStore } from '@/store/auth';

import { NamePage } from './NamePage';
import { SignInPage } from './SignInPage';

/** Shows sign-in in place of the page, so that the user arrives where their link pointed. */
export function RequireSignIn() {
  const isSignedIn = useAuthStore((state) => state.token !== null);
  return isSignedIn ? <RequireDisplayName /> : <SignInPage />;
}

function RequireDisplayName() {
  // Someone who was only ever invited by email can delete that account without first giving a name.
  const isAccountPage = useMatch('/account') !== null;
  return useProfileQuery().data?.displayName === null && !isAccountPage ? <NamePage /> : <Outlet />;
}
