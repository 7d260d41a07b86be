import { resolveApiUrl } from '@featherline/shared';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, ListSkeleton, NavigationBar, RetryButton, Screen, SignInGate } from '@/components/ui';
import { createStyles, spacing } from '@/constants/theme';
import { useHandoffMutation } from '@/queries/account';
import { getServices } from '@/services/registry';

export function OrganiseScreen() {
  // A handoff code works once, so a retry starts again with a new component and a new code.
  const [attemptCount, setAttemptCount] = useState(1);

  return (
    <Screen header={<NavigationBar title="Organise" backIcon="close" />}>
      <SignInGate
        icon="clipboard"
        title="Run your own tournament"
        message="Sign in to take entries, make draws and publish results."
      >
        <Workspace key={attemptCount} onRetry={() => setAttemptCount(attemptCount + 1)} />
      </SignInGate>
    </Screen>
  );
}

function Workspace({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  const { WebView } = getServices();
  const { mutate: createHandoff, data: handoff, isError } = useHandoffMutation();
  const [pageStatus, setPageStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => createHandoff({}), [createHandoff]);

  if (isError || pageStatus === 'failed') {
    return (
      <EmptyState
        icon="error"
        tone="danger"
        title="Couldn’t open the workspace"
        message="Check your connection and try again."
        action={<RetryButton onPress={onRetry} />}
      />
    );
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.container}>
      {handoff && (
        <WebView
          title="Organiser workspace"
          // A fragment is never sent to a server, so the code reaches no access log.
          url={resolveApiUrl(`/workspace/#handoff=${handoff.code}`)}
          onLoad={() => setPageStatus((status) => (status === 'loading' ? 'loaded' : status))}
          onError={() => setPageStatus('failed')}
        />
      )}
      {pageStatus === 'loading' && (
        <View style={styles.skeleton}>
          <ListSkeleton leading="tile" />
        </View>
      )}
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  skeleton: { ...StyleSheet.absoluteFill, padding: spacing.lg, backgroundColor: colors.background },
}));
