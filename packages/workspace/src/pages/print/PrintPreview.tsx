import { lightColors } from '@featherline/shared';
import { Button, Group } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { mdiPrinterOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { EmptyState, Icon } from '@/components/ui';
import { isInWebView, showBrowserOnlyNotice } from '@/utils/embedding';

import classes from './PrintPreview.module.css';

const A4_WIDTH_PX = 794;

// Paper is dark on white in either colour scheme.
const PAPER_COLORS = Object.fromEntries(Object.entries(lightColors).map(([name, value]) => [`--color-${name}`, value]));

interface PrintPreviewProps {
  filters: ReactNode;
  /** Says what to do when there are no sheets. */
  emptyMessage?: string;
  sheets: ReactNode[];
}

function openPrintDialog() {
  if (isInWebView()) showBrowserOnlyNotice('Printing');
  else window.print();
}

/** Shows `sheets` as they will print. While it has any, the browser prints nothing else. */
export function PrintPreview({ filters, emptyMessage = '', sheets }: PrintPreviewProps) {
  const { ref, width } = useElementSize();

  return (
    <>
      <Group align="flex-end" gap="sm" className={classes.toolbar}>
        {filters}
        <Button
          ml="auto"
          leftSection={<Icon path={mdiPrinterOutline} />}
          disabled={sheets.length === 0}
          onClick={openPrintDialog}
        >
          Print
        </Button>
      </Group>
      <div className={classes.backdrop}>
        <div ref={ref}>
          {sheets.length === 0 ? (
            <EmptyState icon={mdiPrinterOutline} title="Nothing to print" message={emptyMessage} />
          ) : (
            <div
              role="document"
              aria-label="Preview"
              className={classes.paper}
              style={{ ...PAPER_COLORS, zoom: Math.min(width / A4_WIDTH_PX, 1) || 1 }}
            >
              {sheets}
            </div>
          )}
        </div>
      </div>
    </>
  );
}
