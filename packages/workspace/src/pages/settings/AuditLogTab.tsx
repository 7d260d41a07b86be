import type { AuditAction } from '@featherline/shared';
import { Group, NativeSelect, Stack } from '@mantine/core';
import { mdiHistory } from '@mdi/js';
import { useState } from 'react';

import { AUDIT_ACTION_LABELS } from '@/components/auditLog/auditLabels';
import { AuditList } from '@/components/auditLog/AuditList';
import { EmptyState } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { buildCategoryOptions, buildOptions } from '@/utils/forms';

const ACTION_OPTIONS = buildOptions({ '': 'All changes', ...AUDIT_ACTION_LABELS });

export function AuditLogTab() {
  const { categories } = useManagedEvent();
  const [action, setAction] = useState<AuditAction | ''>('');
  const [categoryId, setCategoryId] = useState('');

  return (
    <Stack>
      <Group gap={8} grow maw={440}>
        <NativeSelect
          aria-label="Kind of change"
          data={ACTION_OPTIONS}
          value={action}
          onChange={(event) => setAction(event.currentTarget.value as AuditAction | '')}
        />
        <NativeSelect
          aria-label="Category"
          data={buildCategoryOptions(categories, 'All categories')}
          value={categoryId}
          onChange={(event) => setCategoryId(event.currentTarget.value)}
        />
      </Group>
      <AuditList
        filters={{ action: action || undefined, categoryId: categoryId || undefined }}
        emptyState={
          <EmptyState
            icon={mdiHistory}
            title="No changes to show"
            message="Each change that staff make to an entry, a draw or a result is listed here."
          />
        }
      />
    </Stack>
  );
}
