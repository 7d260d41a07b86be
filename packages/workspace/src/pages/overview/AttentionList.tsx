import type { AttentionItem, CategoryOverview } from '@featherline/shared';
import { Group } from '@mantine/core';
import { mdiAlert, mdiCheckCircleOutline, mdiChevronRight } from '@mdi/js';
import { Link } from 'react-router';

import { Icon, RowList, RowText, Section } from '@/components/ui';

import { describeAttentionItem } from './attention';

export function AttentionList({ items, categories }: { items: AttentionItem[]; categories: CategoryOverview[] }) {
  const links = items.map((item) =>
    describeAttentionItem(item, categories.find(({ id }) => id === item.categoryId)?.name),
  );

  return (
    <Section title="Needs attention">
      <RowList>
        {links.map(({ title, detail, path }) => (
          <Link key={path} to={`../${path}`}>
            <Group wrap="nowrap" gap="sm">
              <Icon path={mdiAlert} size={20} color="warning" />
              <RowText title={title} detail={detail} />
              <Icon path={mdiChevronRight} size={20} color="textMuted" />
            </Group>
          </Link>
        ))}
        {links.length === 0 && (
          <Group gap="sm">
            <Icon path={mdiCheckCircleOutline} size={20} color="success" />
            <RowText title="Nothing right now" />
          </Group>
        )}
      </RowList>
    </Section>
  );
}
