import { useFocusEffect } from 'expo-router';
import { useState } from 'react';

import { HeaderContent, Screen, SegmentedControl, SignInGate, SplitPanes, Text, TitleBar } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { useIsOffline } from '@/hooks/useIsOffline';
import { refetchSessionLists, useSessionListUpdates } from '@/queries/sessions';
import { SessionDetailScreen } from '@/screens/sessionDetail/SessionDetailScreen';
import { getServices } from '@/services/registry';
import { updateLocation } from '@/store/location';

import { CreateSessionButton } from './CreateSessionButton';
import { NearbySessions } from './NearbySessions';
import { OwnSessions } from './OwnSessions';
import { SessionMap } from './SessionMap';

const VIEWS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'map', label: 'Map' },
  { value: 'mine', label: 'Mine' },
] as const;

type SessionsView = (typeof VIEWS)[number]['value'];

/** The tab stays mounted, and gets no events about sessions that the user has neither joined nor opened. */
function refreshTab(): void {
  refetchSessionLists({ cancelRefetch: false });
  void updateLocation({ shouldPrompt: false });
}

export function SessionsScreen() {
  const { selectedId, onOpen } = useDetailSelection('/sessions');
  const [view, setView] = useState<SessionsView>('nearby');
  useSessionListUpdates();
  useFocusEffect(refreshTab);

  const list = (
    <Screen header={<SessionsHeader view={view} onViewChange={setView} />}>
      {view === 'nearby' && <NearbySessions selectedId={selectedId} onOpen={onOpen} />}
      {view === 'map' && <SessionMap onOpen={onOpen} />}
      {view === 'mine' && (
        <SignInGate icon="shuttle" title="Your sessions" message="Sign in to see the sessions you join and host.">
          <OwnSessions selectedId={selectedId} onOpen={onOpen} onBrowse={() => setView('nearby')} />
        </SignInGate>
      )}
    </Screen>
  );

  return (
    <SplitPanes
      list={list}
      detail={selectedId && <SessionDetailScreen key={selectedId} sessionId={selectedId} />}
      placeholder={{
        icon: 'shuttle',
        title: 'Choose a session',
        message: 'Its players, matches and reports will show here.',
      }}
    />
  );
}

function SessionsHeader({ view, onViewChange }: { view: SessionsView; onViewChange: (view: SessionsView) => void }) {
  const isOffline = useIsOffline();
  const views = VIEWS.filter(({ value }) => value !== 'map' || getServices().PinMap);

  return (
    <>
      <TitleBar title="Sessions" actions={<CreateSessionButton isCompact style={{ marginRight: spacing.sm }} />} />
      <HeaderContent>
        {isOffline && (
          <Text variant="caption" color="textMuted">
            Reconnect to create or join a session.
          </Text>
        )}
        <SegmentedControl options={views} value={view} onChange={onViewChange} />
      </HeaderContent>
    </>
  );
}
