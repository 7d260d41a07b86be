import { ListRow } from '@/components/ui';
import { useHeadToHeadQuery } from '@/queries/players';
import { type Comparison, openHeadToHead } from '@/screens/headToHead/comparison';

/** Without a tally the row still opens the comparison, which has its own Retry. */
export function HeadToHeadRow({ comparison }: { comparison: Comparison }) {
  const totals = useHeadToHeadQuery(comparison).data?.pages[0];
  return (
    <ListRow
      icon="headToHead"
      title="Head-to-head"
      value={totals && `${totals.winsA}–${totals.winsB}`}
      onPress={() => openHeadToHead(comparison)}
    />
  );
}
