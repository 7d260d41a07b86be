import { configureApi, createQueryClient } from '@featherline/shared';
import { MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, waitFor } from '@testing-library/react';
import { MemoryRouter } from 'react-router';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { clearUndoStack } from '@/store/scheduleHistory';

import { describeCell } from './scheduleLabels';
import { SchedulePage } from './SchedulePage';

vi.mock('@/hooks/useManagedEvent', () => ({ useManagedEvent: () => ({ id: 'event', categories: [] }) }));
// A cell calls describeCell exactly once per render.
vi.mock('./scheduleLabels', { spy: true });

const TIMEOUT_MS = 60_000;
const COURT_NAMES = Array.from({ length: 40 }, (_, index) => `Court ${index + 1}`);
const DAY = { date: '2027-01-09', startAt: '2027-01-09T07:00:00Z', endAt: '2027-01-09T22:30:00Z' };
const REFUSAL = { code: 'match_started', message: 'A match that has started can’t be moved' };
vi.setConfig({ testTimeout: TIMEOUT_MS });

const showError = vi.fn();
let queryClient;
let savedBoard;
let pendingWrites;

/** The matches fill the courts row by row, so 1,200 of them leave only the row at 22:00 free. */
function buildBoard(matchCount, courtNames) {
  const matches = Array.from({ length: matchCount }, (_, index) => ({
    id: `match-${index}`,
    categoryName: 'MS',
    discipline: 'MS',
    round: 'Final',
    sideA: [{ name: `A${index}` }],
    sideB: [{ name: `B${index}` }],
    status: 'scheduled',
    durationMinutes: 30,
    scheduledAt: new Date(Date.parse(DAY.startAt) + Math.floor(index / courtNames.length) * 1_800_000).toISOString(),
    court: courtNames[index % courtNames.length],
    isChanged: false,
    isPinned: false,
  }));
  const summary = { matchCount, scheduledCount: matchCount, conflictCount: 0, unpublishedChangeCount: 0, days: [] };
  return { settings: { courtNames, timeZone: 'Europe/London', days: [DAY] }, summary, matches, conflicts: [] };
}

async function handleRequest(request) {
  if (request.method === 'GET') return Response.json(savedBoard);
  const { changes } = await request.json();
  return new Promise((respond) => pendingWrites.push({ changes, respond }));
}

function waitUntil(assertion) {
  return waitFor(assertion, { timeout: TIMEOUT_MS });
}

/** Answers the oldest pending write with `errorBody`, or else saves it. */
async function answerWrite(errorBody) {
  await waitUntil(() => expect(pendingWrites).toHaveLength(1));
  const expectedMutationCount = queryClient.isMutating() - 1;
  const { changes, respond } = pendingWrites.shift();
  for (const { matchId, ...values } of errorBody ? [] : changes) {
    Object.assign(
      savedBoard.matches.find((match) => match.id === matchId),
      values,
      { isChanged: true },
    );
  }

  await act(async () => respond(Response.json(errorBody ?? savedBoard, { status: errorBody ? 409 : 200 })));
  await waitUntil(() => expect(queryClient.isMutating()).toBe(expectedMutationCount));
}

async function renderBoard(matchCount = 2, courtNames = COURT_NAMES.slice(0, 2)) {
  savedBoard = buildBoard(matchCount, courtNames);
  render(
    <MantineProvider env="test">
      <QueryClientProvider client={queryClient}>
        <SchedulePage />
      </QueryClientProvider>
    </MantineProvider>,
    { wrapper: MemoryRouter },
  );
  await waitUntil(() => expect(document.querySelectorAll('[data-match-id]').length).toBe(matchCount));
}

function getMatchCell(matchIndex) {
  return document.querySelector(`[data-match-id="match-${matchIndex}"]`);
}

function getMatchTime(matchIndex) {
  return getMatchCell(matchIndex).getAttribute('aria-label').split(', ')[1];
}

function moveToLastRow(matchIndex, court) {
  fireEvent.click(getMatchCell(matchIndex));
  fireEvent.click(document.querySelector(`[aria-label="Free, 22:00, ${court}"]`));
}

beforeEach(() => {
  pendingWrites = [];
  queryClient = createQueryClient(showError);
  configureApi({ baseUrl: 'http://localhost', getToken: () => null, onUnauthorized: vi.fn() });
  vi.stubGlobal('fetch', handleRequest);
  vi.stubGlobal('matchMedia', () => Object.assign(new EventTarget(), { matches: false }));
  vi.stubGlobal(
    'ResizeObserver',
    class {
      observe = vi.fn();
      unobserve = vi.fn();
      disconnect = vi.fn();
    },
  );
});

afterEach(() => {
  cleanup();
  clearUndoStack('event');
  vi.clearAllMocks();
});

test('moving one match on a board of 1,200 renders only that match and the slot it leaves', async () => {
  await renderBoard(1200, COURT_NAMES);
  describeCell.mockClear();

  moveToLastRow(0, 'Court 2');
  await answerWrite();

  const movedCell = 'MS Final: A0 against B0, 22:00, Court 2, Changed';
  expect(describeCell.mock.results.map((result) => result.value)).toEqual([
    'MS Final: A0 against B0, 7:00, Court 1',
    'Free, 7:00, Court 1',
    movedCell,
    movedCell,
  ]);
});

test('a move is shown before the server answers', async () => {
  await renderBoard();

  moveToLastRow(0, 'Court 1');

  expect(getMatchTime(0)).toBe('22:00');
  await answerWrite();
});

test('a refused move rolls back with its reason, and a later move stays', async () => {
  await renderBoard();
  moveToLastRow(0, 'Court 1');
  moveToLastRow(1, 'Court 2');

  await answerWrite(REFUSAL);
  await answerWrite();

  expect([getMatchTime(0), getMatchTime(1)]).toEqual(['7:00', '22:00']);
  expect(showError).toHaveBeenCalledExactlyOnceWith(REFUSAL.message);
});

test('Ctrl-Z skips a refused move and undoes the one before it', async () => {
  await renderBoard();
  moveToLastRow(0, 'Court 1');
  await answerWrite();
  moveToLastRow(1, 'Court 2');
  await answerWrite(REFUSAL);

  fireEvent.keyDown(document.body, { key: 'z', code: 'KeyZ', ctrlKey: true });
  await answerWrite();

  expect(getMatchTime(0)).toBe('7:00');
});
