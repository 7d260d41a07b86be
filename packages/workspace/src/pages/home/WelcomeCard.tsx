import { Button, Group, SimpleGrid } from '@mantine/core';
import { mdiAccountMultipleOutline, mdiBadminton, mdiScoreboardOutline, mdiTournament } from '@mdi/js';

import { EmptyState, Icon, RowList, RowText } from '@/components/ui';

const STEPS = [
  {
    icon: mdiAccountMultipleOutline,
    title: 'Take entries',
    detail: 'Players enter in the app, or you import your spreadsheet.',
  },
  {
    icon: mdiTournament,
    title: 'Draw and schedule',
    detail: 'Knockouts, groups and team ties, fitted to your courts.',
  },
  { icon: mdiScoreboardOutline, title: 'Run the day', detail: 'Calls to court and scores reach every phone at once.' },
];

export function WelcomeCard({ onCreate }: { onCreate: () => void }) {
  return (
    <RowList>
      <EmptyState
        icon={mdiBadminton}
        title="Run your first tournament"
        message="Start with a name, a hall and a date. Nobody else sees it until you publish it."
        action={<Button onClick={onCreate}>Get started</Button>}
      />
      <SimpleGrid cols={{ base: 1, md: 3 }} p="lg">
        {STEPS.map(({ icon, title, detail }) => (
          <Group key={title} wrap="nowrap" align="flex-start" gap="sm">
            <Icon path={icon} size={24} color="primary" />
            <RowText title={title} detail={detail} />
          </Group>
        ))}
      </SimpleGrid>
    </RowList>
  );
}
