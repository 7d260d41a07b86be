import { Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';

import { CopyField } from '@/components/ui';

const STORAGE_KEY = 'featherline.is-inside-app';

export function setWebViewFlag(): void {
  sessionStorage.setItem(STORAGE_KEY, 'true');
}

/** Whether the page is in the app's web view, which can neither save a file nor print. */
export function isInWebView(): boolean {
  return sessionStorage.getItem(STORAGE_KEY) !== null;
}

/** `activity` starts the title, such as "Exporting". */
export function showBrowserOnlyNotice(activity: string): void {
  modals.open({
    title: `${activity} needs a browser`,
    children: (
      <Stack>
        <Text size="sm" c="dimmed">
          Open this link in your phone’s browser or on a computer, and sign in with the same email address.
        </Text>
        <CopyField label="Link to this page" value={location.href} />
      </Stack>
    ),
  });
}
