import { TextInput, type TextInputProps } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';

import { Icon } from './Icon';

export function SearchInput(inputProps: TextInputProps) {
  return <TextInput type="search" leftSection={<Icon path={mdiMagnify} />} {...inputProps} />;
}
