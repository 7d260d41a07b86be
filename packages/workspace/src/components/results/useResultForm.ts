import { type ApiError, applyServerErrors, hasErrorStatus, type MatchResponse } from '@featherline/shared';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useClearResultMutation, useSaveResultMutation } from '@/queries/results';
import { requestConfirmation, showToast } from '@/utils/feedback';

import { buildResultRequest, buildResultValues, findMissingValue, type ResultValues } from './resultValues';

export function useResultForm(initialMatch: MatchResponse, onSaved: () => void) {
  // Live updates are ignored: writes carry the version that the user saw, so a concurrent change is a conflict.
  const [match, setMatch] = useState(initialMatch);
  const [conflict, setConflict] = useState<ApiError | null>(null);
  const form = useForm({ defaultValues: buildResultValues(initialMatch) });
  const values = useWatch({ control: form.control, compute: (allValues: ResultValues) => allValues });
  const saveMutation = useSaveResultMutation();
  const clearMutation = useClearResultMutation();
  const path = { matchId: match.id };

  function buildCallbacks(successMessage: string) {
    return {
      onSuccess() {
        showToast(successMessage);
        onSaved();
      },
      onError(error: unknown) {
        if (hasErrorStatus(error, 409) && error.match) setConflict(error);
        else applyServerErrors(form, error);
      },
    };
  }

  function clearErrors() {
    form.clearErrors();
    setConflict(null);
  }

  function changeValues(changes: Partial<ResultValues>) {
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
  }

  function saveResult(baseMatch = match) {
    if (saveMutation.isPending) return;
    clearErrors();
    setMatch(baseMatch);

    const missingValue = findMissingValue(values);
    if (missingValue) return form.setError(missingValue.path, { message: missingValue.message });
    saveMutation.mutate(
      { params: { path }, body: buildResultRequest(values, baseMatch) },
      buildCallbacks(values.status === 'live' ? 'Score saved' : 'Result saved'),
    );
  }

  async function clearResult() {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this result?',
      message: 'The match goes back to not played, and the draw is updated.',
      confirmLabel: 'Clear result',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    clearErrors();
    clearMutation.mutate({ params: { path, query: { version: match.version } } }, buildCallbacks('Result cleared'));
  }

  function loadMatch(currentMatch: MatchResponse) {
    clearErrors();
    setMatch(currentMatch);
    form.reset(buildResultValues(currentMatch));
  }

  return {
    match,
    values,
    form,
    conflict,
    isSaving: saveMutation.isPending,
    isClearing: clearMutation.isPending,
    changeValues,
    saveResult,
    clearResult,
    clearErrors,
    loadMatch,
  };
}
