import type { ClubResponse } from '@featherline/shared';
import { router } from 'expo-router';
import { useState } from 'react';

import { Banner, Button, Column, Row, WriteButton } from '@/components/ui';
import { buildClubRequest, useWithdrawApplicationMutation } from '@/queries/clubs';

import { ApplicationSheet } from './ApplicationSheet';

export function MembershipActions({ club }: { club: ClubResponse }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawApplication = useWithdrawApplicationMutation();
  const { myMembership, pendingApplicationCount } = club;

  return (
    <>
      {myMembership === 'none' && (
        <WriteButton
          requiresName
          label="Apply to join"
          signInDescription={`your application to ${club.name}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {myMembership === 'pending' && (
        <Row wrap>
          <Column fill style={{ minWidth: '55%' }}>
            <Banner tone="warning" message="Application pending" />
          </Column>
          <WriteButton
            isCompact
            variant="secondary"
            label="Withdraw"
            isBusy={withdrawApplication.isPending}
            onPress={() => withdrawApplication.mutate(buildClubRequest(club.id))}
          />
        </Row>
      )}
      {myMembership === 'member' && <Banner tone="success" message="You’re a member of this club" />}
      {myMembership === 'admin' && (
        <Button
          variant={pendingApplicationCount ? 'primary' : 'secondary'}
          icon="addPerson"
          label={pendingApplicationCount ? `Applications (${pendingApplicationCount})` : 'Applications'}
          onPress={() => router.push(`/clubs/${club.id}/applications`)}
        />
      )}
      <ApplicationSheet
        club={club}
        isOpen={isSheetOpen && myMembership === 'none'}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
