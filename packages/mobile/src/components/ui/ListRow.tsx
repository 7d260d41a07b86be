import type { ColorName } from '@featherline/shared';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { createStyles, spacing } from '@/constants/theme';

import { CARD_PADDING } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowContainerProps extends ViewProps {
  onPress?: () => void;
  /** Marks the user's own item, or the one that the detail pane shows. */
  isHighlighted?: boolean;
}

/** The padding, highlight and press feedback of any row in a card. */
export function RowContainer({ onPress, isHighlighted, style, ...props }: RowContainerProps) {
  const styles = useStyles();
  const rowStyle = [styles.container, isHighlighted && styles.highlighted, style];
  if (!onPress) return <View style={rowStyle} {...props} />;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
      {...props}
    />
  );
}

export interface ListRowProps extends RowContainerProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  /** Shown in bold at the end, as in "Court … Court 1". */
  value?: string | null;
  /** Sits after the title, and wraps below it when the row is narrow. */
  tag?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has by default. */
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, titleColor, value, tag, icon, leading, trailing, ...props }: ListRowProps) {
  const styles = useStyles();
  return (
    <RowContainer style={styles.row} {...props}>
      {icon ? <Icon name={icon} color={titleColor} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="row" weight={value ? '500' : '600'} color={titleColor}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && <Text variant="row">{value}</Text>}
        {tag}
      </View>
      {trailing === undefined ? props.onPress && <Icon name="forward" /> : trailing}
    </RowContainer>
  );
}

/** A row that is one option of a choice. */
export function OptionRow({ isSelected, role = 'radio', ...props }: ListRowProps & { isSelected: boolean }) {
  const mark = (
    <Icon name={isSelected ? 'checked' : 'unchecked'} size={22} color={isSelected ? 'primary' : 'textMuted'} />
  );
  return <ListRow role={role} aria-checked={isSelected} isHighlighted={isSelected} trailing={mark} {...props} />;
}

const useStyles = createStyles((colors) => ({
  container: { minHeight: 46, paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
  highlighted: { backgroundColor: colors.primarySurface },
  pressed: { backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  titles: { flexShrink: 1, gap: 1 },
}));
