import { Button, EmptyState, NavigationBar, Screen, ScrollContent } from '@/components/ui';
import { openTab } from '@/utils/navigation';

export function NotFoundScreen() {
  return (
    <Screen header={<NavigationBar />}>
      <ScrollContent>
        <EmptyState
          icon="shuttle"
          title="That one landed out"
          message="This link doesn’t lead anywhere in Featherline."
          action={<Button label="Go to Discover" onPress={() => openTab('/')} />}
        />
      </ScrollContent>
    </Screen>
  );
}
