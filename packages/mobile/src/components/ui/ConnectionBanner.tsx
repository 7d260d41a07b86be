import { formatDateTime, formatTime } from '@featherline/shared';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import { Pressable } from 'react-native';

import { createStyles, spacing } from '@/constants/theme';
import { useFailedRefetches } from '@/hooks/useFailedRefetches';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Shown while the screen's data cannot be updated, because the device is offline or the server does not answer. */
export function ConnectionBanner() {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { status, retryRefetches } = useFailedRefetches();

  if (isOffline) return <BannerContent message={formatOfflineMessage(queryClient)} />;
  if (status === 'none') return null;

  const message = status === 'retrying' ? 'Updating…' : 'Couldn’t update · tap to try again';
  return (
    <Pressable role="button" aria-label={message} hitSlop={spacing.sm} onPress={retryRefetches}>
      <BannerContent message={message} />
    </Pressable>
  );
}

function BannerContent({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon name="offline" size={16} color="warning" />
      <Text variant="caption" weight="600" color="warning">
        {message}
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
