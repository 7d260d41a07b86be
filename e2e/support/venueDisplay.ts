import { createDrawnEvent, saveResult } from './events';
import { updateScheduleSettings } from './matchDay';

const FIRST_NAMES = ['Ann', 'Beatrice', 'Cleo', 'Dara', 'Elif', 'Freya', 'Gita', 'Hana', 'Imogen', 'Jo', 'Katarzyna'];
const LAST_NAMES = [
  'Lowe',
  'Marr',
  'Nakamura',
  'Okafor',
  'Petrov',
  'Quinn',
  'Rasmussen',
  'Singh',
  'Tan',
  'Underwood-Featherstonehaugh',
];
const NEXT_MATCH_DELAY_MS = 30 * 60_000;

/** The lists' lengths are coprime, so the first 110 names are distinct. */
function buildPlayerName(index: number) {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}

function buildRunningScore(courtIndex: number) {
  const finishedGames = [
    { a: 21, b: 17 },
    { a: 19, b: 21 },
  ];
  return [...finishedGames.slice(0, courtIndex % 3), { a: (courtIndex * 7 + 5) % 20, b: (courtIndex * 3 + 8) % 20 }];
}

/** Creates a doubles event in groups of four, with a live match and a scheduled one on each court. */
export async function createEventWithLiveCourts(courtCount: number) {
  const entryNames = Array.from(
    { length: courtCount * 2 },
    (_, index) => `${buildPlayerName(index * 2)} / ${buildPlayerName(index * 2 + 1)}`,
  );
  const category = { name: 'WD A', discipline: 'WD', format: 'groups', maxEntries: entryNames.length };
  const tournament = await createDrawnEvent(entryNames, category);
  const courtNames = Array.from({ length: courtCount }, (_, index) => `Court ${index + 1}`);
  await updateScheduleSettings(tournament, { courtNames });

  const matches = tournament.matches.toSorted((first, second) => first.roundNumber - second.roundNumber);
  for (const [index, match] of matches.slice(0, courtCount * 2).entries()) {
    const isLive = index < courtCount;
    await tournament.organiser.api.put(`/organiser/matches/${match.id}/schedule`, {
      court: courtNames[index % courtCount],
      scheduledAt: new Date(Date.now() + (isLive ? 0 : NEXT_MATCH_DELAY_MS)),
    });
    if (isLive) await saveResult(tournament, match.id, { status: 'live', games: buildRunningScore(index) });
  }
  return tournament;
}
