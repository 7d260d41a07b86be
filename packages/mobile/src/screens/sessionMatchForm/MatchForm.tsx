import { applyServerErrors, formatPlayerNames, type MatchResponse, type SessionResponse } from '@featherline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { getSideSize, isLineUpComplete, type LineUp } from '@/components/sessions/lineUp';
import { getSessionPhase, isActivePhase } from '@/components/sessions/sessionPhase';
import { Column, FormFooter, NavigationBar, Screen, Text, WriteButton } from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import { MatchFormFields } from './MatchFormFields';
import {
  buildMatchValues,
  buildNewMatchValues,
  listEnteredGames,
  type MatchFields,
  matchFormSchema,
} from './matchFormValues';

interface MatchFormProps {
  title: string;
  session: SessionResponse;
  /** The match to edit. Without it, the form adds one. */
  match?: MatchResponse;
  saveMatch: (fields: MatchFields) => Promise<unknown>;
}

export function MatchForm({ title, session, match, saveMatch }: MatchFormProps) {
  const form = useForm({
    defaultValues: match ? buildMatchValues(match) : buildNewMatchValues(session),
    resolver: zodResolver(matchFormSchema),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { allowNavigation } = useDiscardWarning(isDirty);
  const [discipline, lineUp, games, { bestOf }] = useWatch({
    control: form.control,
    name: ['discipline', 'lineUp', 'games', 'scoring'],
  });

  const sideSize = getSideSize(discipline);
  const gameCount = listEnteredGames(games, bestOf).length;
  // The server starts a new match that has no games, and notifies its players.
  const isNewWithoutScore = !match && gameCount === 0;
  const isSessionActive = isActivePhase(getSessionPhase(session));

  async function submitFields(fields: MatchFields): Promise<void> {
    try {
      await saveMatch(fields);
      playSuccessHaptic();
      allowNavigation();
      navigateBack();
    } catch (error) {
      applyServerErrors(form, error);
    }
  }

  const submitAsOneGame = form.handleSubmit((fields) =>
    submitFields({ ...fields, scoring: { ...fields.scoring, bestOf: 1 } }),
  );

  const footer = !isLineUpComplete(lineUp, sideSize) ? (
    <LineUpPrompt lineUp={lineUp} sideSize={sideSize} />
  ) : (
    <FormFooter errorMessage={errors.root?.message}>
      {gameCount === 1 && bestOf > 1 && (
        <WriteButton
          fill
          variant="secondary"
          label="Finish as one game"
          isDisabled={isSubmitting}
          onPress={submitAsOneGame}
        />
      )}
      <WriteButton
        fill
        label={isNewWithoutScore && isSessionActive ? 'Start match' : 'Save match'}
        isDisabled={isNewWithoutScore && !isSessionActive}
        isBusy={isSubmitting}
        onPress={form.handleSubmit(submitFields)}
      />
    </FormFooter>
  );

  return (
    <Screen header={<NavigationBar title={title} backIcon="close" />} footer={footer}>
      <MatchFormFields control={form.control} session={session} match={match} />
    </Screen>
  );
}

/** Says which slot the next choice fills, since the line-up scrolls out of view above a long list. */
function LineUpPrompt({ lineUp: { sideA, sideB }, sideSize }: { lineUp: LineUp; sideSize: number }) {
  const isFillingSideA = sideA.length < sideSize;
  const partnerNames = formatPlayerNames(isFillingSideA ? sideA : sideB, ' and ');
  const firstSlotPrompt = isFillingSideA ? 'Choose the first player' : 'Choose an opponent';

  return (
    <Column fill>
      <Text variant="row" color="primary" align="center" aria-live="polite" maxFontSizeMultiplier={1.5}>
        {partnerNames ? `Choose a partner for ${partnerNames}` : firstSlotPrompt}
      </Text>
    </Column>
  );
}
