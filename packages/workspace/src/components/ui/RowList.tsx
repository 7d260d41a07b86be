import { Card } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './RowList.module.css';

/** Groups its children in one card, each as a padded row. A child that is a link is highlighted on hover. */
export function RowList({ children }: { children: ReactNode }) {
  return (
    <Card padding={0} className={classes.list}>
      {children}
    </Card>
  );
}
