import { formatScoring, isMatchComplete, joinDetails, type MatchResponse } from '@featherline/shared';
import { Button, Group, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { Banner, CategoryTag, FormDialog } from '@/components/ui';

import { ResultConflict } from './ResultConflict';
import { ResultFields } from './ResultFields';
import { useResultForm } from './useResultForm';

interface ResultDialogProps {
  /** A match whose sides are both known. */
  match: MatchResponse;
  onClose: () => void;
}

/** Enters, corrects or clears a result. A team tie takes only a walkover here; its rubbers take the scores. */
export function ResultDialog({ match: initialMatch, onClose }: ResultDialogProps): ReactNode {
  const { form, match, values, conflict, ...actions } = useResultForm(initialMatch, onClose);
  const { errors } = form.formState;
  const [laterMatch, setLaterMatch] = useState<MatchResponse>();

  function closeLaterMatch() {
    setLaterMatch(undefined);
    actions.clearErrors();
  }

  if (laterMatch) return <ResultDialog match={laterMatch} onClose={closeLaterMatch} />;

  const conflictingMatch = conflict?.match;
  return (
    <FormDialog
      title={isMatchComplete(match) ? 'Correct result' : 'Enter result'}
      size="md"
      form={form}
      submitLabel="Save"
      isPending={actions.isSaving}
      onSubmit={() => actions.saveResult()}
      onClose={onClose}
    >
      <Group gap={8}>
        <CategoryTag name={match.categoryName} discipline={match.discipline} />
        <Text size="xs" fw={500} c="dimmed" flex={1}>
          {joinDetails(match.round, match.court, match.discipline !== 'team' && formatScoring(match.scoring))}
        </Text>
        {match.status !== 'scheduled' && (
          <Button variant="danger" size="xs" loading={actions.isClearing} onClick={actions.clearResult}>
            Clear
          </Button>
        )}
      </Group>

      <ResultFields match={match} values={values} errors={errors} onChange={actions.changeValues} />
      <Banner tone="danger" message={errors.games?.message ?? errors.status?.message} />

      {conflictingMatch && (
        <ResultConflict message={conflict.message} match={conflictingMatch}>
          {conflict.code === 'stale_version' ? (
            <>
              <Button variant="light" onClick={() => actions.loadMatch(conflictingMatch)}>
                Keep theirs
              </Button>
              {hasSameSides(match, conflictingMatch) && (
                <Button variant="light" onClick={() => actions.saveResult(conflictingMatch)}>
                  Save mine instead
                </Button>
              )}
            </>
          ) : (
            <Button variant="light" onClick={() => setLaterMatch(conflictingMatch)}>
              Open that match
            </Button>
          )}
        </ResultConflict>
      )}
    </FormDialog>
  );
}

function hasSameSides(match: MatchResponse, otherMatch: MatchResponse): boolean {
  return match.entryAId === otherMatch.entryAId && match.entryBId === otherMatch.entryBId;
}
