import { type CategoryFormat, formatCount, type ManagedDrawPage } from '@featherline/shared';

import { formatMatchCount } from '@/components/matches/matchLabels';

export interface DrawOptions {
  groupCount: number;
  qualifiersPerGroup: 1 | 2;
  hasThirdPlaceMatch: boolean;
}

/** Returns the options of the existing draft, or else the defaults. */
export function getInitialOptions({ items: draws, suggestedGroupCount }: ManagedDrawPage): DrawOptions {
  const groups = draws.filter((draw) => draw.drawType === 'group');
  return {
    groupCount: groups.length || suggestedGroupCount,
    qualifiersPerGroup: groups[0]?.qualifierCount === 1 ? 1 : 2,
    hasThirdPlaceMatch: draws.some((draw) => draw.thirdPlaceMatchId !== null),
  };
}

/** Describes each stage that `options` would generate; none if `groupCount` leaves a group under 2 entries. */
export function describeDrawPlan(format: CategoryFormat, entryCount: number, options: DrawOptions): string[] {
  const { groupCount, qualifiersPerGroup, hasThirdPlaceMatch } = options;
  if (format === 'knockout') return [describeKnockout(entryCount, hasThirdPlaceMatch)];
  if (!(groupCount >= 1 && groupCount * 2 <= entryCount)) return [];

  const groupStage = describeGroups(entryCount, groupCount);
  const qualifierCount = groupCount * qualifiersPerGroup;
  if (format === 'groups' || qualifierCount < 2) return [groupStage];
  return [groupStage, describeKnockout(qualifierCount, hasThirdPlaceMatch)];
}

function describeGroups(entryCount: number, groupCount: number): string {
  const minSize = Math.floor(entryCount / groupCount);
  const largerGroupCount = entryCount % groupCount;
  const matchCount = (groupCount * minSize * (minSize - 1)) / 2 + largerGroupCount * minSize;
  const sizes = largerGroupCount > 0 ? `${minSize} or ${minSize + 1}` : minSize;
  return `${formatCount(groupCount, 'group')} of ${sizes}: ${formatMatchCount(matchCount)}`;
}

function describeKnockout(entryCount: number, hasThirdPlaceMatch: boolean): string {
  const slotCount = 2 ** Math.ceil(Math.log2(entryCount));
  const byes = slotCount > entryCount ? ` with ${formatCount(slotCount - entryCount, 'bye')}` : '';
  const matchCount = entryCount - 1 + Number(hasThirdPlaceMatch && entryCount >= 4);
  return `Knockout of ${slotCount}${byes}: ${formatMatchCount(matchCount)}`;
}
