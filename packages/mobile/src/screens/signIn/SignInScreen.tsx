import type { UserResponse } from '@featherline/shared';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, NavigationBar, Screen, ScrollContent, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { clearPendingAction, useAuthStore, useIsSignedIn } from '@/store/auth';
import { navigateBack } from '@/utils/navigation';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';

export function SignInScreen() {
  const pendingAction = useAuthStore((state) => state.pendingAction);
  const [wasSignedIn] = useState(useIsSignedIn());
  const [step, setStep] = useState<'email' | 'code' | 'name'>(wasSignedIn ? 'name' : 'email');
  const [email, setEmail] = useState('');

  useEffect(() => clearPendingAction, []);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  function handleVerified(user: UserResponse): void {
    if (user.displayName) finishSignIn();
    else setStep('name');
  }

  function finishSignIn(): void {
    navigateBack();
    pendingAction?.resume?.();
  }

  if (wasSignedIn && !pendingAction) return <Redirect href="/me" />;

  return (
    <Screen header={<NavigationBar backIcon="close" />}>
      <ScrollContent>
        <Column gap="lg" style={styles.form}>
          {step === 'email' && <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />}
          {step === 'code' && (
            <CodeStep email={email} onVerified={handleVerified} onChangeEmail={() => setStep('email')} />
          )}
          {step === 'name' && <NameStep onSaved={finishSignIn} />}
          {!!pendingAction?.description && (
            <Text variant="caption" color="textMuted" align="center">
              Next: {pendingAction.description}
            </Text>
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: spacing.sm },
});
