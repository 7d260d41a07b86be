import { Column, CountBadge, Icon, ScalePressable, Text } from '@/components/ui';
import type { TabDefinition } from '@/constants/tabs';
import { createStyles, radii, sizes, spacing } from '@/constants/theme';
import { useTodosQuery } from '@/queries/personalArea';
import { openTab } from '@/utils/navigation';

import { useSelectedTab } from './useSelectedTab';

interface NavigationItemProps {
  tab: TabDefinition;
  variant: 'bar' | 'rail' | 'sidebar';
}

export function NavigationItem({ tab, variant }: NavigationItemProps) {
  const styles = useStyles();
  const isSelected = useSelectedTab() === tab;
  const color = isSelected ? 'primary' : 'textMuted';
  const todoCount = useTodosQuery().data?.actionCount ?? 0;
  const badgeCount = tab.href === '/me' ? todoCount : 0;

  return (
    <ScalePressable
      role="tab"
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} to do` : tab.label}
      aria-selected={isSelected}
      onPress={() => openTab(tab.href)}
      style={[styles.item, styles[variant], isSelected && variant !== 'bar' && styles.selected]}
    >
      <Column>
        <Icon name={tab.icon} size={24} color={color} />
        <CountBadge count={badgeCount} />
      </Column>
      <Text variant={variant === 'sidebar' ? 'row' : 'tag'} weight="600" color={color} maxFontSizeMultiplier={1.2}>
        {tab.label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createStyles((colors) => ({
  item: { alignItems: 'center', gap: 2, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  bar: { flex: 1 },
  rail: { borderRadius: radii.card },
  sidebar: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  selected: { backgroundColor: colors.primaryContainer },
}));
