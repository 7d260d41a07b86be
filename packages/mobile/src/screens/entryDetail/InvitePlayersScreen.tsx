import { type EntryDetailResponse, joinDetails } from '@featherline/shared';
import { useState } from 'react';

import { getInviteErrorMessage, getOpenInvites } from '@/components/entries/entryLabels';
import { InviteePicker } from '@/components/entries/InviteePicker';
import { type Invitee, toInviteeRequest } from '@/components/entries/invitees';
import { FormFooter, NavigationBar, Screen, ScrollContent, Text, WriteButton } from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { useInvitePlayersMutation } from '@/queries/entries';
import { showToast } from '@/store/toast';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import { EntryLoader } from './EntryLoader';

const HEADER = <NavigationBar backIcon="close" title="Invite players" />;

export function InvitePlayersScreen({ entryId }: { entryId: string }) {
  return (
    <EntryLoader entryId={entryId} header={HEADER}>
      {(entry) => <InvitePlayersForm entry={entry} />}
    </EntryLoader>
  );
}

function InvitePlayersForm({ entry }: { entry: EntryDetailResponse }) {
  const [invitees, setInvitees] = useState<Invitee[]>([]);
  const invitePlayers = useInvitePlayersMutation();
  const { allowNavigation } = useDiscardWarning(invitees.length > 0);

  function handleSent(): void {
    playSuccessHaptic();
    showToast(invitees.length > 1 ? 'Invites sent' : 'Invite sent');
    allowNavigation();
    navigateBack();
  }

  function sendInvites(): void {
    const body = { invitees: invitees.map(toInviteeRequest) };
    invitePlayers.mutate({ params: { path: { entryId: entry.id } }, body }, { onSuccess: handleSent });
  }

  return (
    <Screen
      header={HEADER}
      footer={
        <FormFooter errorMessage={getInviteErrorMessage(invitePlayers.error)}>
          <WriteButton
            fill
            label={invitees.length > 1 ? `Send ${invitees.length} invites` : 'Send invite'}
            isDisabled={invitees.length === 0}
            isBusy={invitePlayers.isPending}
            onPress={sendInvites}
          />
        </FormFooter>
      }
    >
      <ScrollContent>
        <Text color="textMuted">{joinDetails(entry.eventName, entry.categoryName)}. They have 72 hours to accept.</Text>
        <InviteePicker
          categoryId={entry.categoryId}
          maxCount={Math.max(entry.maxInviteeCount, 1)}
          invitees={invitees}
          onChange={setInvitees}
          openInvites={getOpenInvites(entry)}
        />
      </ScrollContent>
    </Screen>
  );
}
