import { ApiError, type EntryImportReport, getErrorMessage } from '@featherline/shared';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { Link, Navigate } from 'react-router';

import { formatEntryCount } from '@/components/entries/entryLabels';
import { Banner, LoadingState, Page, RowListSkeleton, SplitLayout } from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { type EntryListUpload, useImportEntriesMutation, usePreviewImportMutation } from '@/queries/entryLists';
import { showToast } from '@/utils/feedback';

import { CategoryMapping } from './CategoryMapping';
import { ColumnMapping } from './ColumnMapping';
import { FileCard } from './FileCard';
import { FileChoice } from './FileChoice';
import type { ImportOptionsProps } from './importOptions';
import { RowPreviews } from './RowPreviews';

export function EntryImportPage() {
  const event = useManagedEvent();
  const previewImport = usePreviewImportMutation(event.id);
  const importEntries = useImportEntriesMutation(event.id);
  const [upload, setUpload] = useState<EntryListUpload | null>(null);
  // The last report stays on screen while a correction is being previewed.
  const [report, setReport] = useState<EntryImportReport | null>(null);
  useDiscardWarning(
    Object.keys(upload?.options ?? {}).length > 0 && !importEntries.isPending && !importEntries.isSuccess,
  );

  if (importEntries.isSuccess) return <Navigate to="../entries" replace />;

  function previewUpload(nextUpload: EntryListUpload) {
    setUpload(nextUpload);
    previewImport.mutate(nextUpload, { onSuccess: setReport });
  }

  function selectFile(file: File | null | undefined) {
    if (!file) return;
    setReport(null);
    previewUpload({ file, options: {} });
  }

  function confirmImport(confirmedUpload: EntryListUpload) {
    importEntries.mutate(confirmedUpload, {
      onSuccess: ({ outcomeCounts }) => showToast(`${formatEntryCount(outcomeCounts.ready ?? 0)} imported`),
    });
  }

  const readyCount = report?.outcomeCounts.ready ?? 0;
  const actions = (
    <>
      <Button component={Link} to="../entries" variant="light">
        Cancel
      </Button>
      {upload && report && (
        <Button
          disabled={readyCount === 0 || Boolean(report.outcomeCounts.question) || previewImport.isError}
          loading={previewImport.isPending || importEntries.isPending}
          onClick={() => confirmImport(upload)}
        >
          Import {formatEntryCount(readyCount)}
        </Button>
      )}
    </>
  );

  return (
    <Page title="Import entries" caption={event.name} actions={actions}>
      {upload ? (
        <ImportPreview
          upload={upload}
          report={report}
          error={previewImport.error}
          onPreview={previewUpload}
          onSelectFile={selectFile}
        />
      ) : (
        <FileChoice onSelect={selectFile} />
      )}
    </Page>
  );
}

interface ImportPreviewProps {
  upload: EntryListUpload;
  report: EntryImportReport | null;
  error: Error | null;
  onPreview: (upload: EntryListUpload) => void;
  onSelectFile: (file: File | null) => void;
}

function ImportPreview({ upload, report, error, onPreview, onSelectFile }: ImportPreviewProps) {
  const optionsProps: ImportOptionsProps = {
    options: upload.options,
    onChange: (options) => onPreview({ ...upload, options }),
  };
  const retryButton = error instanceof ApiError && error.isTransient && (
    <Button variant="default" size="compact-sm" onClick={() => onPreview(upload)}>
      Retry
    </Button>
  );
  const aside = (
    <>
      <FileCard file={upload.file} report={report} onSelectFile={onSelectFile} {...optionsProps} />
      {report && <CategoryMapping labels={report.categoryLabels} {...optionsProps} />}
      {report && <ColumnMapping sheets={report.sheets} {...optionsProps} />}
    </>
  );

  return (
    <SplitLayout aside={aside}>
      {error && <Banner tone="danger" message={getErrorMessage(error)} action={retryButton} />}
      {report && <RowPreviews report={report} {...optionsProps} />}
      {!report && !error && (
        <LoadingState>
          <RowListSkeleton rowCount={6} />
        </LoadingState>
      )}
    </SplitLayout>
  );
}
