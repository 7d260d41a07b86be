import { flattenPages } from '@featherline/shared';
import { router } from 'expo-router';

import type { SessionProps } from '@/components/sessions/types';
import { Card, CardList, EmptyState, QueryState, Row, Skeleton, WriteButton } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useSessionReportsQuery } from '@/queries/sessionReports';
import { useHostBlockedHandler } from '@/screens/sessionDetail/useHostBlockedHandler';

import { ReportCard } from './ReportCard';

export function ReportsTab({ session, phase }: SessionProps) {
  const reportsQuery = useSessionReportsQuery(session.id);
  const reports = flattenPages(reportsQuery.data);
  const isHost = session.myAttendance === 'hosting';
  const handleHostBlocked = useHostBlockedHandler(session);

  const composeButton = isHost && phase !== 'cancelled' && (
    <WriteButton
      variant={reports.length > 0 ? 'secondary' : 'primary'}
      icon="edit"
      label="Write a report"
      onPress={() => router.push(`/sessions/${session.id}/reports/new`)}
    />
  );

  return (
    <QueryState query={reportsQuery} skeleton={<ReportSkeleton />} errorTitle="Couldn’t load the reports">
      {() => (
        <CardList
          hasSeparateCards
          query={reportsQuery}
          header={reports.length > 0 && composeButton}
          sections={[{ items: reports }]}
          renderItem={(report) => (
            <ReportCard key={report.id} report={report} isOwnReport={isHost} onAuthorBlocked={handleHostBlocked} />
          )}
          emptyState={
            <EmptyState
              icon="camera"
              title="No reports yet"
              message={
                composeButton
                  ? 'Share the highlights and a few photos with your players.'
                  : 'The host’s write-up and photos will show here.'
              }
              action={composeButton}
            />
          }
        />
      )}
    </QueryState>
  );
}

function ReportSkeleton() {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={38} height={38} />
        <Skeleton width="40%" />
      </Row>
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton height={104} radius={radii.tile} />
    </Card>
  );
}
