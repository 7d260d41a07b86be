import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: LayoutProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, ...(fill && { flex: 1 }) };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}
