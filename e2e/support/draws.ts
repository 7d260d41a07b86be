import { expect, type Locator, type Page } from '@playwright/test';

import { addEntries, createOpenEvent } from './events';

/** In alphabetical order, which is also the order of strength in `playMatches`. */
export const PLAYER_NAMES = [
  'Adam Keller',
  'Ben Osei',
  'Carl Novak',
  'Dev Shah',
  'Emil Berg',
  'Finn Walsh',
  'Gus Marsh',
  'Hugo Costa',
  'Ivan Sato',
  'Jon Brandt',
  'Kai Mori',
  'Leo Vogt',
  'Max Aziz',
  'Nils Falk',
  'Omar Hadi',
  'Piers Featherstonehaugh-Cholmondeley Jr',
];
export const PAIR_NAMES = PLAYER_NAMES.slice(0, 8).map((name, index) => `${name} / ${PLAYER_NAMES[index + 8]}`);
export const TEAMS = ['Ashby Aces', 'Brook Park', 'Castle Hill'].map((teamName, teamIndex) => ({
  teamName,
  playerNames: PLAYER_NAMES.slice(teamIndex * 3, teamIndex * 3 + 3),
}));
export const TEAM_CATEGORY = { name: 'Club teams', discipline: 'team', rubbers: ['MS', 'MD', '3v3'] };
export const GROUPS_CATEGORY = { name: 'MD A', discipline: 'MD', format: 'groups_knockout' };

export async function createTournament(entryNames: string[], category = {}) {
  const tournament = await createOpenEvent({ category });
  await addEntries(tournament, entryNames);
  return tournament;
}

export async function createTeamTournament() {
  const tournament = await createOpenEvent({ category: TEAM_CATEGORY });
  for (const { teamName, playerNames } of TEAMS) {
    const players = playerNames.map((name) => ({ name }));
    await tournament.organiser.api.post(`/organiser/categories/${tournament.category.id}/entries`, {
      teamName,
      players,
    });
  }
  return tournament;
}

/** Saves a result through the API at the match's current version. Side A wins unless `result` overrides it. */
export async function saveResult({ organiser }, matchId: string, result = {}) {
  const { version } = await organiser.api.get(`/matches/${matchId}`);
  const games = [
    { a: 21, b: 12 },
    { a: 21, b: 17 },
  ];
  await organiser.api.put(`/organiser/matches/${matchId}/result`, { version, status: 'finished', games, ...result });
}

export function getUnplayedMatches(scope: Page | Locator) {
  return scope.getByRole('button', { name: / against (?!.*, (live|not played))/ });
}

/** Types `keys` into the open result dialog, which has focused its first score, and presses Enter. */
export async function submitScores(page: Page, keys: string) {
  await expect(page.getByRole('textbox', { name: /^Game 1/ }).first()).toBeFocused();
  await page.keyboard.type(keys);
  await page.keyboard.press('Enter');
}

/** Opens the first unplayed match in `scope`, calls `enterResult` with its sides' names, and waits for its card to update. */
export async function completeNextMatch(scope: Page | Locator, enterResult: (sideNames: string[]) => Promise<void>) {
  const name = await getUnplayedMatches(scope).first().getAttribute('aria-label');
  const card = scope.getByRole('button', { name, exact: true });
  const sideNames = /: (.+) against ([^,]+)/.exec(name).slice(1);

  await card.click();
  await enterResult(sideNames);
  await expect(card.page().getByRole('dialog', { name: 'Enter result' })).toHaveCount(0);
  await expect(card).toHaveCount(0);
}

/** Enters `matchCount` results. The side that is first alphabetically wins 21–15, 21–9. */
export async function playMatches(page: Page, matchCount: number, scope: Page | Locator = page) {
  for (let matchIndex = 0; matchIndex < matchCount; matchIndex++) {
    await completeNextMatch(scope, ([nameA, nameB]) => submitScores(page, nameA < nameB ? '2115219' : '1521921'));
  }
}

/** Selects the first players of each roster in the open line-ups dialog. */
export async function selectLineups(page: Page) {
  const selects = page.getByRole('dialog', { name: 'Line-ups' }).getByRole('combobox');
  await selects.first().waitFor();
  for (const select of await selects.all()) {
    const playerNumber = Number((await select.getAttribute('aria-label')).at(-1));
    await select.selectOption({ index: playerNumber });
  }
}

export function getSlot(page: Page, position: number) {
  return page.getByRole('button', { name: `Position ${position}:` });
}

export async function readSlotName(page: Page, position: number) {
  return (await getSlot(page, position).getAttribute('aria-label')).split(': ')[1];
}

export async function selectSlotAction(page: Page, entryName: string, actionName: string) {
  await page.getByRole('button', { name: `Change ${entryName}` }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

export async function closeEntriesAndPublish(page: Page) {
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Close entries and publish' }).click();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
}
