import { formatDateRange, joinDetails } from '@featherline/shared';
import type { ReactNode } from 'react';

import { useManagedEvent } from '@/hooks/useManagedEvent';

import classes from './Sheet.module.css';

/** Starts a new page, and continues on further pages if it must. */
export function Sheet({ title, detail, children }: { title?: string; detail?: string; children: ReactNode }) {
  const event = useManagedEvent();

  return (
    <section aria-label={joinDetails(title, detail) || undefined} className={classes.sheet}>
      {title && (
        <header className={classes.header}>
          <span>{joinDetails(event.name, formatDateRange(event.startDate, event.endDate))}</span>
          <h2>{title}</h2>
          <strong>{detail}</strong>
        </header>
      )}
      {children}
    </section>
  );
}
