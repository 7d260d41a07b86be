import { ApiError, type CategoryResponse, type EventResponse, type UserResponse } from '@featherline/shared';

import { toEntryFormValues } from '@/components/entries/entryForm';
import { INVITEE_LIMITS } from '@/components/entries/invitees';
import type { RegistrationDraft, RegistrationStep } from '@/store/registrationDrafts';

const CATEGORY_ERROR_CODES = ['category_full', 'already_entered', 'draw_published'];

/** The server data that the flow needs before it opens. */
export interface RegistrationContext {
  event: EventResponse;
  user: UserResponse;
  enteredCategoryIds: string[];
}

export function getAvailableCategories({ event, enteredCategoryIds }: RegistrationContext): CategoryResponse[] {
  return event.categories.filter(
    ({ id, entryCount, maxEntries, hasPublishedDraw }) =>
      entryCount < maxEntries && !hasPublishedDraw && !enteredCategoryIds.includes(id),
  );
}

/** Prefills the form from the profile, and skips the choice of category when only one is available. */
export function createDraft(context: RegistrationContext): RegistrationDraft {
  const { user } = context;
  const categories = getAvailableCategories(context);
  const onlyCategory = categories.length === 1 ? categories[0] : undefined;

  return {
    step: onlyCategory ? 'details' : 'category',
    categoryId: onlyCategory?.id ?? null,
    details: { ...toEntryFormValues({ ...user, name: user.displayName, club: user.clubName }), teamName: '' },
    invitees: [],
  };
}

/** `categories` holds the selected category or, until there is one, all of the event's. */
export function listSteps(categories: CategoryResponse[]): RegistrationStep[] {
  const hasInvitees = categories.some(({ discipline }) => INVITEE_LIMITS[discipline].maxCount > 0);
  return hasInvitees ? ['category', 'details', 'players', 'review'] : ['category', 'details', 'review'];
}

/** Returns the step on which the user can resolve a failed submission. */
export function getErrorStep(error: unknown): RegistrationStep {
  if (!(error instanceof ApiError)) return 'review';
  if (CATEGORY_ERROR_CODES.includes(error.code)) return 'category';
  // An invitee has blocked the user.
  if (error.status === 403) return 'players';

  const fieldPaths = Object.keys(error.fields);
  if (fieldPaths.length === 0) return 'review';
  return fieldPaths.every((path) => path.startsWith('invitees')) ? 'players' : 'details';
}
