import type { CategoryResponse } from '@featherline/shared';
import { useState } from 'react';

import { parseEntryForm } from '@/components/entries/entryForm';
import { toInviteeRequest } from '@/components/entries/invitees';
import { useSubmitEntryMutation } from '@/queries/entries';
import { requestPushPermission } from '@/store/push';
import {
  getDraftKey,
  type RegistrationDraft,
  type RegistrationStep,
  setRegistrationDraft,
  useRegistrationDrafts,
} from '@/store/registrationDrafts';
import { playSuccessHaptic } from '@/utils/haptics';

import { createDraft, getErrorStep, listSteps, type RegistrationContext } from './steps';

export type RegistrationFlow = ReturnType<typeof useRegistrationFlow>;

export interface StepProps {
  flow: RegistrationFlow;
  category: CategoryResponse;
}

export function useRegistrationFlow(context: RegistrationContext, onSubmitted: (entryId: string) => void) {
  const { event, user } = context;
  const draftKey = getDraftKey(user.id, event.id);
  const [initialDraft] = useState(() => createDraft(context));
  const draft = useRegistrationDrafts((drafts) => drafts[draftKey]) ?? initialDraft;
  // The server scopes the key to the user and the category, so the time at which the flow opened is unique.
  const [idempotencyKey] = useState(() => new Date().toISOString());
  const submission = useSubmitEntryMutation();

  const category = event.categories.find(({ id }) => id === draft.categoryId);
  const steps = listSteps(category ? [category] : event.categories);
  const step = category && steps.includes(draft.step) ? draft.step : 'category';
  const stepIndex = steps.indexOf(step);

  function updateDraft(changes: Partial<RegistrationDraft>): void {
    if (submission.isPending) return;
    submission.reset();
    setRegistrationDraft(draftKey, { ...draft, ...changes });
  }

  function openStep(nextStep: RegistrationStep | undefined): void {
    if (nextStep) updateDraft({ step: nextStep });
  }

  function submitEntry({ id: categoryId, discipline }: CategoryResponse): void {
    const body = {
      formData: parseEntryForm(draft.details),
      invitees: draft.invitees.map(toInviteeRequest),
      teamName: discipline === 'team' ? draft.details.teamName : null,
      idempotencyKey,
    };
    submission.mutate(
      { params: { path: { categoryId } }, body },
      {
        onSuccess(entry) {
          playSuccessHaptic();
          onSubmitted(entry.id);
          setRegistrationDraft(draftKey, undefined);
          requestPushPermission();
        },
        onError: (error) => setRegistrationDraft(draftKey, { ...draft, step: getErrorStep(error) }),
      },
    );
  }

  return {
    ...context,
    draft,
    category,
    step,
    stepIndex,
    stepCount: steps.length,
    submitError: submission.error,
    isSubmitting: submission.isPending,
    updateDraft,
    openStep,
    openNextStep: () => openStep(steps[stepIndex + 1]),
    openPreviousStep: () => openStep(steps[stepIndex - 1]),
    submitEntry,
  };
}
