import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { DetailPaneContext, IsScrolledContext } from './screenContext';
import { Text } from './Text';

/** The large title of a tab. */
export function TitleBar({ title, actions }: { title: string; actions?: ReactNode }) {
  return (
    <Row wrap justify="space-between" style={styles.titleBar}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </Row>
  );
}

interface NavigationBarProps {
  title?: string;
  /** Shown instead of `title` once the `CollapsibleHeader`, which holds the same text, has collapsed. */
  scrolledTitle?: string;
  actions?: ReactNode;
  /** A form or flow is closed; any other screen goes back. */
  backIcon?: 'back' | 'close';
  onBack?: () => void;
}

export function NavigationBar({ title, scrolledTitle, actions, backIcon = 'back', onBack }: NavigationBarProps) {
  const isDetailPane = useContext(DetailPaneContext);
  const shownTitle = (useContext(IsScrolledContext) && scrolledTitle) || title;

  return (
    <View style={[styles.navigationBar, isDetailPane && styles.paneBar]}>
      {!isDetailPane && (
        <IconButton
          icon={backIcon}
          accessibilityLabel={backIcon === 'back' ? 'Go back' : 'Close'}
          onPress={onBack ?? navigateBack}
        />
      )}
      <Column fill>
        {!!shownTitle && (
          <Text variant="section" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {shownTitle}
          </Text>
        )}
      </Column>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

/** Padded header content below the bar, such as a search field or a profile card. */
export function HeaderContent({ children }: { children: ReactNode }) {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  titleBar: { minHeight: 60, paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  navigationBar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: spacing.xs },
  paneBar: { paddingLeft: spacing.lg },
  actions: { flexDirection: 'row', alignItems: 'center' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
