import type { CategoryOverview, NextStep } from '@featherline/shared';

import { MIN_DRAW_ENTRY_COUNT } from '@/components/draws/slots';

import { CLOSE_ENTRIES, FINISH_EVENT, OPEN_ENTRIES, START_EVENT, type StatusChange } from './statusChanges';

interface NextStepContent {
  title: string;
  message: string;
  /** `path` is relative to the event. */
  action: StatusChange | { label: string; path: string } | 'export';
}

/** The Draws page opens on the first category whose draw is still to be made, or else to be published. */
export function buildStepPath(path: string, categories: CategoryOverview[]): string {
  const dueCategories = categories.filter(
    ({ hasPublishedDraw, approvedCount }) => !hasPublishedDraw && approvedCount >= MIN_DRAW_ENTRY_COUNT,
  );
  const category = dueCategories.find(({ hasDraw }) => !hasDraw) ?? dueCategories[0];
  return path === 'draws' && category ? `../draws?category=${category.id}` : `../${path}`;
}

export const NEXT_STEPS: Record<NextStep, NextStepContent> = {
  add_categories: {
    title: 'Choose what will be played',
    message: 'Singles, doubles, team ties or 3v3, each with its own format and limit.',
    action: { label: 'Add categories', path: 'categories' },
  },
  open_registration: {
    title: 'Ready for players?',
    message: 'Only staff can see a draft. Publish it to take entries in the app.',
    action: OPEN_ENTRIES,
  },
  add_entries: {
    title: 'Gather your entries',
    message: 'Share the link with players, import a spreadsheet or type entries in.',
    action: { label: 'Add entries', path: 'entries' },
  },
  review_entries: {
    title: 'Players are waiting for your answer',
    message: 'Only approved entries go into the draws.',
    action: { label: 'Review entries', path: 'entries?status=pending_review' },
  },
  close_registration: {
    title: 'Close entries when you have enough',
    message: 'Then you can seed and make the draws from a final list.',
    action: CLOSE_ENTRIES,
  },
  make_draws: {
    title: 'Seed and make the draws',
    message: 'A draw stays private until you publish it.',
    action: { label: 'Make draws', path: 'draws' },
  },
  publish_draws: {
    title: 'Check the draws and publish them',
    message: 'Players are told as soon as their draw is out.',
    action: { label: 'Review draws', path: 'draws' },
  },
  schedule_matches: {
    title: 'Give each match a time and a court',
    message: 'Let Featherline plan the days, then adjust by hand.',
    action: { label: 'Schedule matches', path: 'schedule' },
  },
  start_event: {
    title: 'Everything is ready',
    message: 'Start the tournament on the morning of play.',
    action: START_EVENT,
  },
  enter_results: {
    title: 'Keep the courts moving',
    message: 'Call matches and enter results. Winners advance by themselves.',
    action: { label: 'Open match desk', path: 'match-desk' },
  },
  finish_event: {
    title: 'Every match has been played',
    message: 'Finish the tournament to show that its results are final.',
    action: FINISH_EVENT,
  },
  export_results: {
    title: 'That’s game',
    message: 'Keep the results as a spreadsheet, or duplicate the tournament in Settings for next time.',
    action: 'export',
  },
};
