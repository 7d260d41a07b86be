import { type ClubResponse, formatCount, joinDetails } from '@featherline/shared';
import { router } from 'expo-router';

import { ClubLogo } from '@/components/clubs/ClubLogo';
import { ModerationButton } from '@/components/moderation/ModerationButton';
import {
  CollapsibleHeader,
  Column,
  DetailLine,
  IconButton,
  NavigationBar,
  Row,
  ShareButton,
  Text,
} from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';

import { MembershipActions } from './MembershipActions';

export function ClubHeader({ club }: { club: ClubResponse }) {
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
      <ShareButton path={`/clubs/${club.id}`} title={club.name} />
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
            <DetailLine icon="location" text={joinDetails(club.city, formatCount(club.memberCount, 'member'))} />
          </Column>
        </Row>
        <MembershipActions club={club} />
      </CollapsibleHeader>
    </>
  );
}
