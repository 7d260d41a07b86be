import { Text } from '@mantine/core';
import { mdiTrayArrowUp } from '@mdi/js';
import type { ChangeEvent, ComponentProps } from 'react';

import classes from './FileDropZone.module.css';
import { Icon } from './Icon';

interface FileDropZoneProps extends Pick<ComponentProps<'input'>, 'accept' | 'multiple'> {
  label: string;
  hint: string;
  selectsDirectory?: boolean;
  onSelect: (files: File[]) => void;
}

export function FileDropZone({ label, hint, selectsDirectory, onSelect, ...inputProps }: FileDropZoneProps) {
  function handleChange({ currentTarget }: ChangeEvent<HTMLInputElement>) {
    onSelect([...(currentTarget.files ?? [])]);
    // Choosing the same file again, after correcting it, must fire another change event.
    currentTarget.value = '';
  }

  return (
    <div className={classes.zone}>
      <input
        type="file"
        aria-label={label}
        title=""
        {...inputProps}
        {...(selectsDirectory && { webkitdirectory: '' })}
        onChange={handleChange}
      />
      <Icon path={mdiTrayArrowUp} size={32} color="primary" />
      <Text fw={700}>{label}</Text>
      <Text size="sm" c="dimmed">
        {hint}
      </Text>
    </div>
  );
}
