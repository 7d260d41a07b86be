import type { MatchResponse } from '@featherline/shared';
import { router, type UnknownOutputParams } from 'expo-router';

import { SIDE_SIZE_OPTIONS } from '@/constants/sideSizes';

export type SideKey = 'sideA' | 'sideB';

/** The state of the head-to-head screen. A side holds up to `sideSize` player ids. */
export interface Comparison extends Record<SideKey, string[]> {
  sideSize: number;
}

export const SIDE_LABELS = { sideA: 'first side', sideB: 'second side' };

function isSideSize(playerCount: number): boolean {
  return SIDE_SIZE_OPTIONS.some(({ value }) => value === playerCount);
}

/** Reads `?sideSize=2&sideA=id,id&sideB=id,id`, dropping repeated and surplus ids. */
export function parseComparison(params: UnknownOutputParams): Comparison {
  const idsA = parseIds(params.sideA);
  const sideSize = [Number(params.sideSize), idsA.length].find(isSideSize) ?? 1;
  const sideA = idsA.slice(0, sideSize);
  const idsB = parseIds(params.sideB).filter((id) => !sideA.includes(id));
  return { sideSize, sideA, sideB: idsB.slice(0, sideSize) };
}

function parseIds(param: string | string[] = ''): string[] {
  return [...new Set(String(param).split(',').filter(Boolean))];
}

export function buildComparisonParams({ sideSize, sideA, sideB }: Comparison) {
  return { sideSize, sideA: sideA.join(','), sideB: sideB.join(',') };
}

export function isComparisonComplete({ sideSize, sideA, sideB }: Comparison): boolean {
  return sideA.length === sideSize && sideB.length === sideSize;
}

/** Returns null for a team tie, or while a line-up is unknown. */
export function getMatchComparison({ discipline, sideA, sideB }: MatchResponse): Comparison | null {
  if (discipline === 'team' || sideA.length !== sideB.length || !isSideSize(sideA.length)) return null;
  return { sideSize: sideA.length, sideA: sideA.map(({ id }) => id), sideB: sideB.map(({ id }) => id) };
}

export function openHeadToHead(comparison: Comparison): void {
  router.push({ pathname: '/head-to-head', params: buildComparisonParams(comparison) });
}

export function openSidePicker(comparison: Comparison, side: SideKey): void {
  router.push({ pathname: '/head-to-head/players', params: { ...buildComparisonParams(comparison), side } });
}
