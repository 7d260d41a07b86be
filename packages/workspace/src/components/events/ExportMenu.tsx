import { Button, type ButtonProps } from '@mantine/core';
import { mdiFileDelimitedOutline, mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';

import { ActionMenu, Icon } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { type ExportRequest, useExportMutation } from '@/queries/entryLists';
import { isInWebView, showBrowserOnlyNotice } from '@/utils/embedding';

// Safari reads the object URL only after the user has confirmed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

const EXPORTS: (ExportRequest & { label: string; icon: string })[] = [
  { subject: 'entries', format: 'xlsx', label: 'Entries as Excel (XLSX)', icon: mdiFileTableOutline },
  { subject: 'entries', format: 'csv', label: 'Entries as CSV', icon: mdiFileDelimitedOutline },
  { subject: 'results', format: 'xlsx', label: 'Results as Excel (XLSX)', icon: mdiFileTableOutline },
  { subject: 'results', format: 'csv', label: 'Results as CSV', icon: mdiFileDelimitedOutline },
];

function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

export function ExportMenu({ variant = 'light' }: Pick<ButtonProps, 'variant'>) {
  const exportFile = useExportMutation(useManagedEvent().id);

  function startExport(request: ExportRequest) {
    if (isInWebView()) showBrowserOnlyNotice('Exporting');
    else exportFile.mutate(request, { onSuccess: downloadFile });
  }

  return (
    <ActionMenu
      label="Export"
      actions={EXPORTS.map(({ label, icon, ...request }) => ({ label, icon, onClick: () => startExport(request) }))}
      target={
        <Button variant={variant} leftSection={<Icon path={mdiTrayArrowDown} />} loading={exportFile.isPending}>
          Export
        </Button>
      }
    />
  );
}
