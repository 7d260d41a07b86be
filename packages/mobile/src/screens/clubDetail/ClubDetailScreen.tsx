import { type ClubResponse, formatCount, joinDetails } from '@featherline/shared';
import { router } from 'expo-router';
import { useState } from 'react';

import { ClubLogo } from '@/components/clubs/ClubLogo';
import { ModerationButton } from '@/components/moderation/ModerationButton';
import {
  CollapsibleHeader,
  Column,
  Icon,
  IconButton,
  ListSkeleton,
  NavigationBar,
  QueryState,
  Row,
  Screen,
  TabStrip,
  Text,
} from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useClubQuery, useClubRankingQuery, useClubUpdates } from '@/queries/clubs';
import { shareAppPath } from '@/utils/share';

import { MembershipActions } from './MembershipActions';
import { MembersTab } from './MembersTab';
import { RankingTab } from './RankingTab';

const TABS = [
  { value: 'ranking', label: 'Ranking' },
  { value: 'members', label: 'Members' },
];

export function ClubDetailScreen({ clubId }: { clubId: string }) {
  const clubQuery = useClubQuery(clubId);
  const rankingQuery = useClubRankingQuery(clubId);
  const [tab, setTab] = useState('ranking');
  useClubUpdates();

  const header = (
    <>
      {clubQuery.data ? <ClubHeader club={clubQuery.data} /> : <NavigationBar title="Club" />}
      <TabStrip options={TABS} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen header={header}>
      <QueryState query={clubQuery} skeleton={<ListSkeleton rowCount={6} />} errorTitle="Couldn’t load this club">
        {(club) =>
          tab === 'ranking' ? <RankingTab club={club} rankingQuery={rankingQuery} /> : <MembersTab club={club} />
        }
      </QueryState>
    </Screen>
  );
}

function ClubHeader({ club }: { club: ClubResponse }) {
  const { guardWrite } = useWriteGuard();
  const actions = (
    <>
      {club.myMembership === 'admin' && (
        <IconButton
          icon="edit"
          accessibilityLabel="Edit club"
          onPress={() => guardWrite(() => router.push(`/clubs/${club.id}/edit`))}
        />
      )}
      <IconButton
        icon="share"
        accessibilityLabel="Share"
        onPress={() => shareAppPath(`/clubs/${club.id}`, club.name)}
      />
      {club.myMembership !== 'admin' && <ModerationButton subjectType="club" subjectId={club.id} />}
    </>
  );

  return (
    <>
      <NavigationBar scrolledTitle={club.name} actions={actions} />
      <CollapsibleHeader>
        <Row gap="md">
          <ClubLogo club={club} size={56} />
          <Column fill>
            <Text variant="heading" role="heading">
              {club.name}
            </Text>
            <Row gap="xs">
              <Icon name="location" size={16} />
              <Text variant="label" weight="400" color="textMuted">
                {joinDetails(club.city, formatCount(club.memberCount, 'member'))}
              </Text>
            </Row>
          </Column>
        </Row>
        <MembershipActions club={club} />
      </CollapsibleHeader>
    </>
  );
}
