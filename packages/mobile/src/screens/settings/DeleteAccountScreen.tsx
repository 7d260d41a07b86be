import { type DeletionPreviewResponse, getErrorMessage } from '@featherline/shared';

import { FormFooter, ListSkeleton, NavigationBar, QueryState, Screen, SignInGate, WriteButton } from '@/components/ui';
import { useDeleteAccountMutation, useDeletionPreviewQuery } from '@/queries/account';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';
import { openTab } from '@/utils/navigation';

import { DeletionEffects } from './DeletionEffects';

const MAX_NAMED_EFFECT_COUNT = 5;

/** This screen is the first confirmation, and its dialog is the second. */
export function DeleteAccountScreen() {
  const previewQuery = useDeletionPreviewQuery();
  const deleteAccount = useDeleteAccountMutation();
  const preview = previewQuery.data;

  function handleDeleted(): void {
    showToast('Your account has been deleted');
    openTab('/me');
  }

  async function confirmDeletion(message: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account for good?',
      message,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate({}, { onSuccess: handleDeleted });
  }

  const footer = preview && (
    <FormFooter errorMessage={deleteAccount.error ? getErrorMessage(deleteAccount.error) : undefined}>
      <WriteButton
        fill
        variant="danger"
        label="Yes, delete my account"
        isBusy={deleteAccount.isPending}
        onPress={() => confirmDeletion(formatFinalWarning(preview))}
      />
    </FormFooter>
  );

  return (
    <Screen header={<NavigationBar backIcon="close" title="Delete your account?" />} footer={footer}>
      <SignInGate icon="delete" title="Which account?" message="Sign in to the account that you want to delete.">
        <QueryState query={previewQuery} skeleton={<ListSkeleton />} errorTitle="Couldn’t check what this affects">
          {(loadedPreview) => <DeletionEffects preview={loadedPreview} />}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}

function formatFinalWarning({ events, sessions, entries }: DeletionPreviewResponse): string {
  const names = [...new Set([...events, ...sessions, ...entries].map(({ name }) => name))];
  if (names.length === 0) return 'This can’t be undone.';

  const lines = names.slice(0, MAX_NAMED_EFFECT_COUNT).map((name) => `• ${name}`);
  if (names.length > lines.length) lines.push(`and ${names.length - lines.length} more`);
  return ['This can’t be undone. It affects:', ...lines].join('\n');
}
