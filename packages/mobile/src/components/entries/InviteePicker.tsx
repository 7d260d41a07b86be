import { flattenPages, formatCount, type InviteResponse, type PartnerCandidate } from '@featherline/shared';
import type { ReactNode } from 'react';

import { PlayerPicker, PlayerResults } from '@/components/players/PlayerPicker';
import { PlayerRow } from '@/components/players/PlayerRow';
import { EmptyState, ListSkeleton, QueryState, RowGroup, Section, Tag } from '@/components/ui';
import { usePartnerCandidatesQuery } from '@/queries/entries';
import { showToast } from '@/store/toast';
import { groupIntoSections } from '@/utils/sections';

import { EmailInvitees } from './EmailInvitees';
import { getInviteeKey, includesInvitee, type Invitee } from './invitees';

interface InviteePickerProps {
  categoryId: string;
  maxCount: number;
  invitees: Invitee[];
  onChange: (invitees: Invitee[]) => void;
  /** The entry's unanswered invites, whose players cannot be picked again. */
  openInvites?: InviteResponse[];
}

/** Recent partners and clubmates, then search, then an invite by email. Place it in a `ScrollContent`. */
export function InviteePicker({ categoryId, maxCount, invitees, onChange, openInvites }: InviteePickerProps) {
  function toggleInvitee(invitee: Invitee): void {
    const otherInvitees = invitees.filter((other) => getInviteeKey(other) !== getInviteeKey(invitee));
    if (otherInvitees.length < invitees.length) onChange(otherInvitees);
    else if (maxCount === 1) onChange([invitee]);
    else if (invitees.length < maxCount) onChange([...invitees, invitee]);
    else showToast(`You can pick ${maxCount} players. Remove one first.`, 'warning');
  }

  function renderRow({ player, matchCount, isEntered }: PartnerCandidate): ReactNode {
    const isSelected = includesInvitee(invitees, { player });
    const detail = matchCount > 0 ? `${formatCount(matchCount, 'match', 'matches')} together` : null;
    const isInvited = openInvites?.some(({ invitee }) => invitee?.id === player.id);
    if ((isEntered || isInvited) && !isSelected) {
      return (
        <PlayerRow key={player.id} player={player} tag={<Tag label={isEntered ? 'Already entered' : 'Invited'} />} />
      );
    }

    return (
      <PlayerRow
        key={player.id}
        player={player}
        detail={detail}
        role={maxCount === 1 ? 'radio' : 'checkbox'}
        isSelected={isSelected}
        onPress={() => toggleInvitee({ player })}
      />
    );
  }

  return (
    <>
      <PlayerPicker
        suggestions={<SuggestedCandidates categoryId={categoryId} invitees={invitees} renderRow={renderRow} />}
        renderResults={(query) => <MatchingCandidates categoryId={categoryId} query={query} renderRow={renderRow} />}
      />
      <EmailInvitees invitees={invitees} onToggle={toggleInvitee} />
    </>
  );
}

interface CandidateListProps {
  categoryId: string;
  renderRow: (candidate: PartnerCandidate) => ReactNode;
}

function MatchingCandidates({ categoryId, query, renderRow }: CandidateListProps & { query: string }) {
  return <PlayerResults query={usePartnerCandidatesQuery(categoryId, query)} renderRow={renderRow} />;
}

function SuggestedCandidates({ categoryId, invitees, renderRow }: CandidateListProps & { invitees: Invitee[] }) {
  const candidatesQuery = usePartnerCandidatesQuery(categoryId);
  const candidates = flattenPages(candidatesQuery.data);
  const sections = groupIntoSections(candidates, ({ matchCount }) =>
    matchCount > 0 ? 'Recent partners' : 'From your club',
  );
  const searchedCandidates = invitees.flatMap(({ player }) =>
    player && !includesInvitee(candidates, { player }) ? [{ player, matchCount: 0, isEntered: false }] : [],
  );
  const showMoreAction = candidatesQuery.hasNextPage
    ? { label: 'Show more', onPress: candidatesQuery.fetchNextPage }
    : undefined;

  return (
    <>
      {searchedCandidates.length > 0 && (
        <Section title="Picked from search">
          <RowGroup>{searchedCandidates.map(renderRow)}</RowGroup>
        </Section>
      )}
      <QueryState
        isInline
        query={candidatesQuery}
        skeleton={<ListSkeleton rowCount={3} />}
        errorTitle="Couldn’t load suggestions"
      >
        {() =>
          sections.map(({ title = '', items }, index) => (
            <Section key={title} title={title} action={index === sections.length - 1 ? showMoreAction : undefined}>
              <RowGroup>{items.map(renderRow)}</RowGroup>
            </Section>
          ))
        }
      </QueryState>
      {candidatesQuery.isSuccess && candidates.length === 0 && invitees.length === 0 && (
        <EmptyState
          icon="addPerson"
          title="Who are you playing with?"
          message="Search for them above, or send an invite to their email."
        />
      )}
    </>
  );
}
