/**
 * The board's cells have data attributes and no handlers or hooks, so that none of them renders for another's
 * selection or drag. These functions read those attributes for the handlers on the cells' ancestors.
 */

import type { KeyboardEvent } from 'react';

import type { Slot } from '../draft/draftChanges';

function findAncestor(target: EventTarget | null, selector: string): HTMLElement | null {
  return target instanceof Element ? target.closest<HTMLElement>(selector) : null;
}

export function findMatchElement(target: EventTarget | null): HTMLElement | null {
  return findAncestor(target, '[data-match-id]');
}

/** Returns null unless `target` is inside an element that accepts a match. */
export function readSlot(target: EventTarget | null): Slot | null {
  const dataset = findAncestor(target, '[data-accepts-match="true"]')?.dataset;
  return dataset ? { scheduledAt: dataset.scheduledAt ?? null, court: dataset.court ?? null } : null;
}

function findBoard(): HTMLElement | null {
  return document.querySelector('[data-board]');
}

/** Scrolls the board to the row above the first match that has not finished, or else to its top. */
export function scrollToCurrentPlay(): void {
  const board = findBoard();
  if (!board) return;

  const cells = [...board.querySelectorAll<HTMLElement>('[data-status="scheduled"], [data-status="live"]')];
  const firstRowTop = Math.min(...cells.map((cell) => cell.offsetTop - cell.offsetHeight));
  board.scrollTop = cells.length > 0 ? firstRowTop : 0;
}

/** Focuses the match's cell, or else the board. Either scrolls into view. */
export function focusBoardMatch(matchId: string): void {
  const board = findBoard();
  const element = board?.querySelector<HTMLElement>(`[data-match-id="${matchId}"]`) ?? board;
  element?.focus();
}

/** Returns the cell of `column` that is in progress when `cell` starts. */
function findConcurrentCell(column: Element | null | undefined, cell: HTMLElement): Element | undefined {
  const cells = [...(column?.querySelectorAll('button') ?? [])];
  const getStart = ({ dataset }: HTMLElement) => dataset.scheduledAt ?? '';
  return cells.findLast((other) => getStart(other) <= getStart(cell)) ?? cells[0];
}

const NEIGHBOUR_FINDERS: Record<string, (cell: HTMLElement) => Element | null | undefined> = {
  ArrowUp: (cell) => cell.previousElementSibling,
  ArrowDown: (cell) => cell.nextElementSibling,
  ArrowLeft: (cell) => findConcurrentCell(cell.closest('[role="group"]')?.previousElementSibling, cell),
  ArrowRight: (cell) => findConcurrentCell(cell.closest('[role="group"]')?.nextElementSibling, cell),
};

/** The board is one tab stop, and the arrow keys move between its cells. */
export function moveCellFocus(event: KeyboardEvent<HTMLElement>): void {
  const findNeighbour = NEIGHBOUR_FINDERS[event.key];
  if (!findNeighbour || event.altKey || event.metaKey) return;
  event.preventDefault();

  const cell = findAncestor(event.target, 'button');
  const nextCell = cell ? findNeighbour(cell) : event.currentTarget.querySelector('button');
  if (nextCell instanceof HTMLElement) nextCell.focus();
}
