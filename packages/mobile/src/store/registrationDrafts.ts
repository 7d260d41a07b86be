import { create } from 'zustand';

import type { EntryFormValues } from '@/components/entries/entryForm';
import type { Invitee } from '@/components/entries/invitees';

export type RegistrationStep = 'category' | 'details' | 'players' | 'review';

export interface RegistrationDraft {
  step: RegistrationStep;
  categoryId: string | null;
  details: EntryFormValues & { teamName: string };
  invitees: Invitee[];
}

/** Drafts outlive their screen and an expired token. They hold a phone number, so they stay in memory. */
export const useRegistrationDrafts = create<Partial<Record<string, RegistrationDraft>>>(() => ({}));

/** The key includes `userId` because another person may sign in after a token expires. */
export function getDraftKey(userId: string, eventId: string): string {
  return `${userId}:${eventId}`;
}

export function setRegistrationDraft(draftKey: string, draft: RegistrationDraft | undefined): void {
  useRegistrationDrafts.setState({ [draftKey]: draft });
}

export function clearRegistrationDrafts(): void {
  useRegistrationDrafts.setState({}, true);
}
