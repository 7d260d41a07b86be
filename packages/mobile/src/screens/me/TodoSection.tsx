import type { TodoResponse } from '@featherline/shared';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { InviteButtons } from '@/components/entries/InviteButtons';
import { CARD_PADDING, IconDisc, ListRow, ListSkeleton, QueryState, RowGroup, Section } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { DetailSelection } from '@/hooks/useDetailSelection';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useTodosQuery } from '@/queries/personalArea';

import { describeTodo, getTodoFormPath, mergeSentInvites } from './todoLabels';

type TodoSectionProps = Pick<DetailSelection, 'onOpen'>;

export function TodoSection({ onOpen }: TodoSectionProps) {
  return (
    <Section title="To do">
      <QueryState
        isInline
        query={useTodosQuery()}
        skeleton={<ListSkeleton rowCount={2} />}
        errorTitle="Couldn’t load your to-dos"
      >
        {({ items }) => (
          <RowGroup>
            {mergeSentInvites(items).map((todo) => (
              <TodoRow key={todo.id} todo={todo} onOpen={onOpen} />
            ))}
            {items.length === 0 && (
              <ListRow
                title="You’re all caught up"
                subtitle="Invites and reminders show here."
                leading={<IconDisc icon="check" tone="success" size={38} />}
              />
            )}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}

function TodoRow({ todo, onOpen }: TodoSectionProps & { todo: TodoResponse }) {
  const { guardWrite } = useWriteGuard();
  const { icon, tone, title, subtitle } = describeTodo(todo);

  function openTodo(): void {
    const formPath = getTodoFormPath(todo);
    if (formPath) guardWrite(() => router.push(formPath));
    else onOpen(todo.entryId);
  }

  const row = { title, subtitle, leading: <IconDisc icon={icon} tone={tone} size={38} />, onPress: openTodo };
  if (todo.kind !== 'invite_received' || !todo.invite) return <ListRow {...row} />;

  return (
    <>
      <ListRow {...row} trailing={null} />
      <View style={styles.buttons}>
        <InviteButtons isCompact invite={todo.invite} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
});
