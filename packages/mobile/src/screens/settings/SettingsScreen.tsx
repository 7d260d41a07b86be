import { resolveApiUrl } from '@featherline/shared';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { Avatar, ListRow, NavigationBar, RowGroup, Screen, ScrollContent, Text } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useProfileQuery, useSignOutMutation } from '@/queries/account';
import { reportError } from '@/services/registry';
import { openSignIn, useIsSignedIn } from '@/store/auth';
import { requestConfirmation } from '@/store/confirmation';
import { openTab } from '@/utils/navigation';

export function SettingsScreen() {
  const isSignedIn = useIsSignedIn();
  const { guardWrite } = useWriteGuard();
  const signOut = useSignOutMutation();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'To sign in again, you’ll need a new code from your email.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) signOut.mutate({}, { onSuccess: () => openTab('/me') });
  }

  return (
    <Screen header={<NavigationBar title="Settings" />}>
      <ScrollContent>
        <RowGroup>
          {isSignedIn ? <EditProfileRow /> : <ListRow icon="person" title="Sign in" onPress={openSignIn} />}
        </RowGroup>

        <RowGroup>
          <ListRow icon="theme" title="Appearance" subtitle="The theme and text size follow your system settings." />
          {isSignedIn && (
            <ListRow icon="block" title="Blocked people" onPress={() => router.push('/settings/blocked')} />
          )}
          <ListRow role="link" icon="lock" title="Privacy" onPress={openPrivacyPage} />
        </RowGroup>

        {isSignedIn && (
          <RowGroup>
            <ListRow
              icon="signOut"
              title={signOut.isPending ? 'Signing out…' : 'Sign out'}
              trailing={null}
              onPress={() => guardWrite(confirmSignOut)}
            />
            <ListRow
              icon="delete"
              title="Delete account"
              titleColor="danger"
              onPress={() => guardWrite(() => router.push('/settings/delete-account'))}
            />
          </RowGroup>
        )}

        <Text variant="caption" color="textMuted" align="center">
          Featherline {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function openPrivacyPage(): void {
  Linking.openURL(resolveApiUrl('/privacy')).catch(reportError);
}

function EditProfileRow() {
  const { guardWrite } = useWriteGuard();
  const user = useProfileQuery().data;

  return (
    <ListRow
      title="Edit profile"
      subtitle={user?.email}
      leading={user && <Avatar subject={{ name: user.displayName ?? user.email, avatarUrl: user.avatarUrl }} />}
      onPress={() => guardWrite(() => router.push('/settings/profile'))}
    />
  );
}
