import { flattenPages, useRoom } from '@featherline/shared';
import { useState } from 'react';

import { isEntryActive } from '@/components/entries/entryLabels';
import { canRegister } from '@/components/events/eventLabels';
import {
  Button,
  EmptyState,
  ListSkeleton,
  NavigationBar,
  QueryState,
  Screen,
  ScrollContent,
  SignInGate,
} from '@/components/ui';
import { useProfileQuery } from '@/queries/account';
import { useEventQuery } from '@/queries/events';
import { useOwnEntriesQuery } from '@/queries/personalArea';
import { openTab } from '@/utils/navigation';

import { CategoryStep } from './CategoryStep';
import { DetailsStep } from './DetailsStep';
import { EntryConfirmation } from './EntryConfirmation';
import { PlayersStep } from './PlayersStep';
import { ReviewStep } from './ReviewStep';
import { getAvailableCategories, type RegistrationContext } from './steps';
import { useRegistrationFlow } from './useRegistrationFlow';

const STEP_COMPONENTS = { details: DetailsStep, players: PlayersStep, review: ReviewStep };

export function RegistrationScreen({ eventId }: { eventId: string }) {
  const { context, pendingQuery } = useRegistrationContext(eventId);
  const [submittedEntryId, setSubmittedEntryId] = useState<string | null>(null);
  useRoom(`event:${eventId}`);

  if (submittedEntryId) {
    const canEnterAnother = context !== undefined && getAvailableCategories(context).length > 0;
    const restartFlow = () => setSubmittedEntryId(null);
    return <EntryConfirmation entryId={submittedEntryId} onEnterAnother={canEnterAnother ? restartFlow : undefined} />;
  }
  if (context && canRegister(context.event)) return <CurrentStep context={context} onSubmitted={setSubmittedEntryId} />;

  return (
    <Screen header={<NavigationBar backIcon="close" title="Register" />}>
      <SignInGate
        icon="trophy"
        title="Enter this tournament"
        message="Sign in to choose a category and send your entry."
      >
        <QueryState<unknown> query={pendingQuery} skeleton={<ListSkeleton />} errorTitle="Couldn’t load the entry form">
          {() => (
            <ScrollContent>
              <EmptyState
                icon="lock"
                tone="warning"
                title={context?.event.source === 'bwf' ? 'BWF tournaments are view-only' : 'Registration is closed'}
                message="This tournament isn’t taking entries."
                action={<Button label="Find a tournament" onPress={() => openTab('/events')} />}
              />
            </ScrollContent>
          )}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}

function CurrentStep({
  context,
  onSubmitted,
}: {
  context: RegistrationContext;
  onSubmitted: (entryId: string) => void;
}) {
  const flow = useRegistrationFlow(context, onSubmitted);
  if (flow.step === 'category' || !flow.category) return <CategoryStep flow={flow} />;

  const Step = STEP_COMPONENTS[flow.step];
  return <Step flow={flow} category={flow.category} />;
}

/** `pendingQuery` is the first query without data, whose loading or error state the screen shows. */
function useRegistrationContext(eventId: string) {
  const queries = [useEventQuery(eventId), useProfileQuery(), useOwnEntriesQuery(eventId)] as const;
  const [{ data: event }, { data: user }, { data: entryPages }] = queries;
  const enteredCategoryIds = flattenPages(entryPages)
    .filter(isEntryActive)
    .map((entry) => entry.categoryId);

  return {
    context: event && user && entryPages && { event, user, enteredCategoryIds },
    pendingQuery: queries.find((query) => !query.data) ?? queries[0],
  };
}
