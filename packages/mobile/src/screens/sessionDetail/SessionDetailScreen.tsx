import type { SessionResponse } from '@featherline/shared';
import { useState } from 'react';

import { isActivePhase, useSessionPhase } from '@/components/sessions/sessionPhase';
import { Column, ListSkeleton, NavigationBar, Screen, ScreenLoader, TabStrip } from '@/components/ui';
import { useSessionQuery, useSessionUpdates } from '@/queries/sessions';
import { MatchesTab } from '@/screens/sessionMatches/MatchesTab';
import { ReportsTab } from '@/screens/sessionReports/ReportsTab';

import { AboutTab } from './AboutTab';
import { AttendanceFooter } from './AttendanceFooter';
import { PlayersTab } from './PlayersTab';
import { SessionHeader } from './SessionHeader';

const TABS = [
  { value: 'about', label: 'About' },
  { value: 'players', label: 'Players' },
  { value: 'matches', label: 'Matches' },
  { value: 'reports', label: 'Reports' },
] as const;

const TAB_COMPONENTS = { about: AboutTab, players: PlayersTab, matches: MatchesTab, reports: ReportsTab };

export function SessionDetailScreen({ sessionId }: { sessionId: string }) {
  const sessionQuery = useSessionQuery(sessionId);
  useSessionUpdates(sessionId);
  const skeleton = (
    <Column gap="lg">
      <ListSkeleton rowCount={1} leading="tile" />
      <ListSkeleton rowCount={5} />
    </Column>
  );
  return (
    <ScreenLoader
      header={<NavigationBar title="Session" />}
      query={sessionQuery}
      skeleton={skeleton}
      errorTitle="Couldn’t load this session"
    >
      {(session) => <SessionDetail session={session} />}
    </ScreenLoader>
  );
}

function SessionDetail({ session }: { session: SessionResponse }) {
  const phase = useSessionPhase(session);
  const opensOnMatches = session.myAttendance !== 'none' && (phase === 'in_progress' || phase === 'done');
  const [tab, setTab] = useState<keyof typeof TAB_COMPONENTS>(opensOnMatches ? 'matches' : 'about');
  const TabContent = TAB_COMPONENTS[tab];
  const hasFooter = isActivePhase(phase) && session.myAttendance !== 'hosting';

  const header = (
    <>
      <SessionHeader session={session} phase={phase} />
      <TabStrip options={TABS} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen header={header} footer={hasFooter && <AttendanceFooter session={session} phase={phase} />}>
      <TabContent session={session} phase={phase} />
    </Screen>
  );
}
