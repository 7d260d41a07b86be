import { formatDateTime, resolveApiUrl, type SessionReportResponse } from '@featherline/shared';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ModerationButton } from '@/components/moderation/ModerationButton';
import { Avatar, CARD_PADDING, Column, IconButton, ListRow, ScalePressable, Text } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useDeleteSessionReportMutation } from '@/queries/sessionReports';
import { requestConfirmation } from '@/store/confirmation';
import { getThumbnailUrl } from '@/utils/photos';

import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';

// Three columns would leave a gap with these numbers of photos.
const COLUMN_COUNTS_BY_PHOTO_COUNT: Partial<Record<number, number>> = { 1: 1, 2: 2, 4: 2 };

interface ReportCardProps {
  report: SessionReportResponse;
  isOwnReport: boolean;
  onAuthorBlocked?: () => void;
}

export function ReportCard({ report, isOwnReport, onAuthorBlocked }: ReportCardProps) {
  return (
    <>
      <ListRow
        leading={<Avatar subject={report.author} />}
        title={report.author.name}
        subtitle={formatDateTime(report.createdAt)}
        trailing={
          isOwnReport ? (
            <DeleteReportButton reportId={report.id} />
          ) : (
            <ModerationButton
              subjectType="report"
              subjectId={report.id}
              author={report.author}
              onBlocked={onAuthorBlocked}
            />
          )
        }
      />
      <Column gap="md" style={styles.body}>
        {!!report.text && (
          <Text variant="row" weight="400" selectable>
            {report.text}
          </Text>
        )}
        {report.photoUrls.length > 0 && <ReportPhotos paths={report.photoUrls} />}
      </Column>
    </>
  );
}

function ReportPhotos({ paths }: { paths: string[] }) {
  const [openIndex, setOpenIndex] = useState<number>();
  const getSource = paths.length === 1 ? resolveApiUrl : getThumbnailUrl;

  return (
    <>
      <PhotoGrid columnCount={COLUMN_COUNTS_BY_PHOTO_COUNT[paths.length]}>
        {paths.map((path, index) => (
          <ScalePressable
            key={index}
            aria-label={`Open photo ${index + 1} of ${paths.length}`}
            onPress={() => setOpenIndex(index)}
            style={styles.photo}
          >
            <Image accessibilityLabel="" source={getSource(path)} style={styles.photo} />
          </ScalePressable>
        ))}
      </PhotoGrid>
      {openIndex !== undefined && (
        <PhotoViewer paths={paths} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </>
  );
}

function DeleteReportButton({ reportId }: { reportId: string }) {
  const { guardWrite } = useWriteGuard();
  const deleteReport = useDeleteSessionReportMutation();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this report?',
      message: 'Its text and photos will be removed for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteReport.mutate({ params: { path: { reportId } } });
  }

  return (
    <IconButton
      icon="delete"
      color="textMuted"
      accessibilityLabel="Delete report"
      onPress={() => guardWrite(confirmAndDelete)}
    />
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  photo: { flex: 1 },
});
