import { formatSideName, type MatchSide } from '@featherline/shared';
import { Center, Group, Text } from '@mantine/core';
import { mdiTrophyOutline } from '@mdi/js';

import { Icon } from '@/components/ui';
import { getColor } from '@/theme/theme';

export function ChampionCard({ categoryName, champion }: { categoryName: string; champion: MatchSide }) {
  return (
    <Group
      component="section"
      aria-label="Champion"
      wrap="nowrap"
      p="md"
      bdrs="lg"
      bg={getColor('brand')}
      c={getColor('onBrand')}
    >
      <Center miw={48} h={48} bdrs="50%" bg={getColor('brandDark')}>
        <Icon path={mdiTrophyOutline} size={26} />
      </Center>
      <div>
        <Text size="xs" fw={600}>
          {categoryName} {champion.players.length > 1 ? 'champions' : 'champion'}
        </Text>
        <Text fz={20} fw={800} lh={1.3}>
          {formatSideName(champion)}
        </Text>
      </div>
    </Group>
  );
}
