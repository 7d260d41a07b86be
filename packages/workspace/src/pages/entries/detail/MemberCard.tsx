import { GENDER_LABELS, type ManagedMemberResponse } from '@featherline/shared';
import { Anchor, Card, Group, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPencilOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { IconButton, RowText } from '@/components/ui';

import { EditEntrantDialog } from './EditEntrantDialog';

export function MemberCard({ entryId, member }: { entryId: string; member: ManagedMemberResponse }) {
  const [isDialogOpen, dialog] = useDisclosure();
  const { player, email, formData, hasAccount } = member;
  const accountLabel = hasAccount ? 'Has the app' : 'No account';

  return (
    <Card component="section" aria-label={player.name}>
      <Group wrap="nowrap" align="flex-start">
        <RowText
          title={player.name}
          detail={
            email ? (
              <Anchor inherit href={`mailto:${email}`}>
                {email}
              </Anchor>
            ) : (
              accountLabel
            )
          }
        />
        <IconButton label={`Correct the details of ${player.name}`} icon={mdiPencilOutline} onClick={dialog.open} />
      </Group>
      <SimpleGrid component="dl" cols={2} spacing="xs" mt="sm" mb={0}>
        <DetailItem label="Gender" value={formData?.gender && GENDER_LABELS[formData.gender]} />
        <DetailItem label="Birth year" value={formData?.birthYear} />
        <DetailItem label="Club" value={formData?.club} />
        <DetailItem
          label="Phone"
          value={
            formData?.phone && (
              <Anchor inherit href={`tel:${formData.phone}`}>
                {formData.phone}
              </Anchor>
            )
          }
        />
        {formData?.name && formData.name !== player.name && (
          <DetailItem label="Name on the form" value={formData.name} />
        )}
      </SimpleGrid>
      {isDialogOpen && <EditEntrantDialog entryId={entryId} member={member} onClose={dialog.close} />}
    </Card>
  );
}

function DetailItem({ label, value }: { label: string; value: ReactNode }) {
  return (
    <div>
      <Text component="dt" size="xs" fw={500} c="dimmed">
        {label}
      </Text>
      <Text component="dd" size="sm" c={value ? undefined : 'dimmed'}>
        {value ?? 'Not given'}
      </Text>
    </div>
  );
}
