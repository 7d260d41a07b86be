import { enUS } from 'date-fns/locale/en-US';

/** "2nd" */
export function formatOrdinal(rank: number): string {
  return enUS.localize.ordinalNumber(rank);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitial(name: string): string {
  return ([...name.trim()][0] ?? '').toUpperCase();
}
