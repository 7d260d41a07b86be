import { resolveApiUrl } from '@featherline/shared';
import { Avatar, Button, Card, Group, Stack, Text } from '@mantine/core';
import { mdiAccountOutline, mdiOpenInNew } from '@mdi/js';
import { useState } from 'react';

import { Icon, Page, QueryState, RowList, RowListSkeleton, RowText, Section } from '@/components/ui';
import { useProfileQuery } from '@/queries/account';

import { DeletionPreviewDialog } from './DeletionPreviewDialog';
import { FinalConfirmationDialog } from './FinalConfirmationDialog';

export function AccountPage() {
  const profileQuery = useProfileQuery();

  return (
    <Page title="Account">
      <Stack maw={640} gap="lg">
        <Section title="Signed in as">
          <QueryState
            query={profileQuery}
            errorTitle="Couldn’t load your account"
            skeleton={<RowListSkeleton rowCount={1} />}
          >
            {({ displayName, email, avatarUrl }) => (
              <RowList>
                <Group wrap="nowrap" gap="sm">
                  <Avatar src={avatarUrl && resolveApiUrl(avatarUrl)} alt="" size={44}>
                    <Icon path={mdiAccountOutline} size={24} />
                  </Avatar>
                  <RowText title={displayName ?? email} detail={displayName && email} />
                </Group>
              </RowList>
            )}
          </QueryState>
        </Section>

        <Section title="Privacy">
          <RowList>
            <a href={resolveApiUrl('/privacy')} target="_blank" rel="noreferrer">
              <Group wrap="nowrap">
                <RowText title="Your privacy" detail="What Featherline stores, who sees it and for how long" />
                <Icon path={mdiOpenInNew} color="textMuted" />
              </Group>
            </a>
          </RowList>
        </Section>

        <DeleteAccountSection />
      </Stack>
    </Page>
  );
}

function DeleteAccountSection() {
  const [step, setStep] = useState<'preview' | 'final' | null>(null);
  const closeDialog = () => setStep(null);

  return (
    <Section title="Delete your account">
      <Card>
        <Stack align="flex-start" gap="sm">
          <Text size="sm" c="dimmed">
            This deletes your Featherline account, in the app and here, and signs you out everywhere. You’ll see what
            changes before you confirm.
          </Text>
          <Button variant="danger" onClick={() => setStep('preview')}>
            Delete account
          </Button>
        </Stack>
      </Card>
      {step === 'preview' && <DeletionPreviewDialog onContinue={() => setStep('final')} onClose={closeDialog} />}
      {step === 'final' && <FinalConfirmationDialog onClose={closeDialog} />}
    </Section>
  );
}
