import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';

/** Two columns of fields, or one where a column would be too narrow for a date. */
export function FieldGrid({ children }: { children: ReactNode }) {
  return <SimpleGrid minColWidth="max(9rem, 40%)">{children}</SimpleGrid>;
}
