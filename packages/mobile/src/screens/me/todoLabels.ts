import { joinDetails, type RequiredFormField, type TodoResponse, type Tone } from '@featherline/shared';

import { formatInviteeName, formatOpenInvites, formatTimeLeft } from '@/components/entries/entryLabels';
import type { IconName } from '@/components/ui';

const FIELD_LABELS: Record<RequiredFormField, string> = {
  name: 'name',
  gender: 'gender',
  birthYear: 'birth year',
  phone: 'phone number',
};

interface TodoDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

/** The server lists each sent invite; an entry's are shown as one row. */
export function mergeSentInvites(todos: TodoResponse[]): TodoResponse[] {
  const findFirstSentInvite = (entryId: string) =>
    todos.find((todo) => todo.kind === 'invite_sent' && todo.entryId === entryId);
  return todos.filter((todo) => todo.kind !== 'invite_sent' || todo === findFirstSentInvite(todo.entryId));
}

export function describeTodo({ kind, needsAction, entry, invite }: TodoResponse): TodoDescription {
  const subtitle = joinDetails(entry.eventName, entry.categoryName);

  switch (kind) {
    case 'invite_received':
      return {
        icon: 'addPerson',
        tone: 'info',
        title: `${invite?.inviter.name} invited you`,
        subtitle: joinDetails(subtitle, invite && formatTimeLeft(invite)),
      };
    case 'pick_player': {
      const outcome = invite?.status === 'declined' ? 'declined' : 'didn’t answer';
      return {
        icon: 'swap',
        tone: needsAction ? 'danger' : 'neutral',
        title: needsAction ? 'Pick another player' : 'Your entry is a player short',
        subtitle: joinDetails(subtitle, invite && `${formatInviteeName(invite)} ${outcome}`),
      };
    }
    case 'missing_fields': {
      const onlyField = entry.missingFields.length === 1 ? entry.missingFields[0] : undefined;
      const title = onlyField ? `Add your ${FIELD_LABELS[onlyField]}` : 'Complete your details';
      return { icon: onlyField === 'phone' ? 'phone' : 'edit', tone: 'warning', title, subtitle };
    }
    case 'invite_sent':
      return { icon: 'waiting', tone: 'neutral', title: formatOpenInvites(entry), subtitle };
    case 'awaiting_review':
      return { icon: 'clipboard', tone: 'neutral', title: 'Waiting for the organiser’s review', subtitle };
  }
}

/** Returns the form that resolves a to-do, or null when the entry's own screen does. */
export function getTodoFormPath({ kind, needsAction, entry }: TodoResponse): string | null {
  if (kind === 'missing_fields') return `/entries/${entry.id}/edit`;
  // A team can also continue without the missing player, so its captain sees both choices on the entry.
  if (kind === 'pick_player' && needsAction && entry.discipline !== 'team') return `/entries/${entry.id}/invite`;
  return null;
}
