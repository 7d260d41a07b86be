import { Button, Group, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { mdiCheck, mdiContentCopy } from '@mdi/js';

import { Icon } from './Icon';

export function CopyField({ label, value }: { label: string; value: string }) {
  const clipboard = useClipboard();

  return (
    <Group gap={8} wrap="nowrap" align="flex-start">
      <TextInput
        aria-label={label}
        value={value}
        readOnly
        flex={1}
        error={clipboard.error && 'Select the link and copy it by hand'}
        onFocus={(event) => event.currentTarget.select()}
      />
      <Button
        variant="light"
        leftSection={<Icon path={clipboard.copied ? mdiCheck : mdiContentCopy} />}
        onClick={() => clipboard.copy(value)}
      >
        {clipboard.copied ? 'Copied' : 'Copy'}
      </Button>
    </Group>
  );
}
