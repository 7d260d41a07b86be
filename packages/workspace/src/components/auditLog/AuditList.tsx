import { formatDateTime, joinDetails } from '@featherline/shared';
import type { ReactNode } from 'react';

import { PagedList, RowText } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { type AuditLogFilters, useAuditLogQuery } from '@/queries/auditLog';

import { describeAuditRecord } from './auditLabels';

export function AuditList({ filters, emptyState }: { filters: AuditLogFilters; emptyState: ReactNode }) {
  const event = useManagedEvent();
  const auditLogQuery = useAuditLogQuery(event.id, filters);

  return (
    <PagedList
      query={auditLogQuery}
      errorTitle="Couldn’t load the changes"
      emptyState={emptyState}
      renderItem={(record) => (
        <RowText
          key={record.id}
          title={`${record.actorName} ${describeAuditRecord(record)}`}
          detail={joinDetails(
            formatDateTime(record.createdAt, event.timeZone),
            record.categoryName,
            record.match?.round,
          )}
        />
      )}
    />
  );
}
