import { flattenPages, formatWeekdayDate, getCalendarDate, type NotificationResponse } from '@featherline/shared';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import {
  CardList,
  EmptyState,
  IconButton,
  ListSkeleton,
  NavigationBar,
  QueryState,
  Screen,
  SignInGate,
} from '@/components/ui';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useMarkAllReadMutation, useNotificationsQuery, useUnreadCount } from '@/queries/notifications';
import { useIsSignedIn } from '@/store/auth';
import { getNotificationPath } from '@/utils/notificationPaths';
import { groupIntoSections } from '@/utils/sections';

import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const isSignedIn = useIsSignedIn();
  return (
    <Screen header={<NavigationBar title="Notifications" actions={isSignedIn && <MarkAllReadButton />} />}>
      <SignInGate
        icon="bell"
        title="Never miss your call"
        message="Sign in to hear about invites, draws and court calls."
      >
        <NotificationList />
      </SignInGate>
    </Screen>
  );
}

function MarkAllReadButton() {
  const { guardWrite } = useWriteGuard();
  const markAllRead = useMarkAllReadMutation();
  if (useUnreadCount() === 0) return null;

  return (
    <IconButton
      icon="checkAll"
      color="primary"
      accessibilityLabel="Mark all as read"
      onPress={() => guardWrite(() => markAllRead.mutate({}))}
    />
  );
}

function NotificationList() {
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();

  function renderRow(notification: NotificationResponse) {
    const subject = {
      path: getNotificationPath(notification),
      notificationId: notification.readAt ? undefined : notification.id,
    };
    return <NotificationRow notification={notification} onPress={() => openNotification(subject)} />;
  }

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={6} />} errorTitle="Couldn’t load notifications">
      {(data) => (
        <CardList
          query={query}
          sections={groupIntoSections(flattenPages(data), getDayTitle)}
          renderItem={renderRow}
          emptyState={
            <EmptyState
              icon="bell"
              title="You’re all caught up"
              message="Invites, draws, court calls and news from your sessions and club arrive here."
            />
          }
        />
      )}
    </QueryState>
  );
}

function getDayTitle({ createdAt }: NotificationResponse): string {
  if (isToday(createdAt)) return 'Today';
  return isYesterday(createdAt) ? 'Yesterday' : formatWeekdayDate(getCalendarDate(createdAt));
}
