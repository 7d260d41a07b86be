import {
  type ClubMemberResponse,
  type ClubResponse,
  flattenPages,
  formatCalendarDate,
  getCalendarDate,
} from '@featherline/shared';
import { useState } from 'react';

import { Avatar, CardList, EmptyState, Icon, ListRow, ListSkeleton, QueryState, Tag } from '@/components/ui';
import { useProfileQuery } from '@/queries/account';
import { useClubMembersQuery } from '@/queries/clubs';
import { openPlayer } from '@/utils/navigation';

import { LeaveClubButton } from './LeaveClubButton';
import { MemberSheet } from './MemberSheet';

export function MembersTab({ club }: { club: ClubResponse }) {
  const membersQuery = useClubMembersQuery(club.id);
  const ownUserId = useProfileQuery().data?.id;
  const [managedMember, setManagedMember] = useState<ClubMemberResponse>();
  const isAdmin = club.myMembership === 'admin';

  function renderMember(member: ClubMemberResponse) {
    const isManageable = isAdmin && member.userId !== ownUserId;
    return (
      <ListRow
        title={member.player.name}
        subtitle={`Joined ${formatCalendarDate(getCalendarDate(member.joinedAt), 'MMMM yyyy')}`}
        leading={<Avatar subject={member.player} />}
        isHighlighted={member.userId === ownUserId}
        onPress={() => (isManageable ? setManagedMember(member) : openPlayer(member.player.id))}
        tag={member.isAdmin && <Tag tone="info" label="Admin" />}
        trailing={isManageable ? <Icon name="more" /> : undefined}
      />
    );
  }

  return (
    <QueryState query={membersQuery} skeleton={<ListSkeleton rowCount={6} />} errorTitle="Couldn’t load the members">
      {(data) => (
        <>
          <CardList
            query={membersQuery}
            sections={[{ items: flattenPages(data).map((member) => ({ ...member, id: member.userId })) }]}
            renderItem={renderMember}
            footer={(isAdmin || club.myMembership === 'member') && <LeaveClubButton club={club} />}
            emptyState={<EmptyState icon="group" title="No members" message="Everyone has left this club." />}
          />
          {managedMember && (
            <MemberSheet club={club} member={managedMember} onClose={() => setManagedMember(undefined)} />
          )}
        </>
      )}
    </QueryState>
  );
}
