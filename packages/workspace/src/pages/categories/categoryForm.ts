import {
  type CategoryResponse,
  type CreateCategoryRequest,
  DEFAULT_SCORING,
  type Discipline,
  type ScoringInput,
} from '@featherline/shared';

export type Rubber = Exclude<Discipline, 'team'>;

export interface CategoryFormValues extends Required<CreateCategoryRequest> {
  scoring: Required<ScoringInput>;
  rubbers: Rubber[];
}

export const STANDARD_DISCIPLINES: Rubber[] = ['MS', 'WS', 'MD', 'WD', 'XD'];

const DEFAULT_VALUES: CategoryFormValues = {
  name: 'MS',
  discipline: 'MS',
  maxEntries: 32,
  format: 'knockout',
  scoring: DEFAULT_SCORING,
  rubbers: STANDARD_DISCIPLINES,
  matchMinutes: 30,
};

export function buildCategoryFormValues(category?: CategoryResponse): CategoryFormValues {
  if (!category) return DEFAULT_VALUES;

  const { name, discipline, maxEntries, format, matchMinutes } = category;
  const scoring = category.scoring as CategoryFormValues['scoring'];
  const rubbers = discipline === 'team' ? category.rubbers.filter((rubber) => rubber !== 'team') : STANDARD_DISCIPLINES;
  return { name, discipline, maxEntries, format, matchMinutes, scoring, rubbers };
}

/** Swaps the discipline's code at the start of `name` ("MS A" to "WD A"), and keeps any other name. */
export function renameForDiscipline(name: string, discipline: Discipline): string {
  return name.replace(/^(MS|WS|MD|WD|XD|Team|3v3)(?= |$)|^$/, discipline === 'team' ? 'Team' : discipline);
}

export function buildStandardCategories(
  settings: CategoryFormValues,
  disciplines: Discipline[],
  level: string,
): CreateCategoryRequest[] {
  return STANDARD_DISCIPLINES.filter((discipline) => disciplines.includes(discipline)).map((discipline) => ({
    ...settings,
    discipline,
    name: `${discipline} ${level.trim()}`.trim(),
  }));
}
