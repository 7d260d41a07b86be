import { Button } from './Button';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';
import { TextButton } from './TextButton';

export function RetryButton({ onPress }: { onPress: () => void }) {
  return <Button variant="secondary" icon="retry" label="Retry" onPress={onPress} />;
}

/** The error of a section too small for an `EmptyState`. */
export function RetryRow({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <RowGroup>
      <ListRow icon="error" title={title} trailing={<TextButton label="Retry" onPress={onRetry} />} />
    </RowGroup>
  );
}
