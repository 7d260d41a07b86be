import { formatDateTime, formatTime } from '@featherline/shared';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';

import { createStyles, spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon name="offline" size={16} color="warning" />
      <Text variant="caption" weight="600" color="warning">
        {formatOfflineMessage(queryClient)}
      </Text>
    </Row>
  );
}

function formatOfflineMessage(queryClient: QueryClient): string {
  const queries = queryClient.getQueryCache().getAll();
  const updatedAt = Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));
  if (updatedAt === 0) return 'Offline';
  return `Offline · last updated ${isToday(updatedAt) ? formatTime(updatedAt) : formatDateTime(updatedAt)}`;
}

const useStyles = createStyles((colors) => ({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 7, backgroundColor: colors.warningContainer },
}));
