import { type ClubMembership, type ClubSummary, formatCount, joinDetails, type TonedLabel } from '@featherline/shared';

import { ClubLogo } from '@/components/clubs/ClubLogo';
import { Column, Row, RowContainer, Tag, Text } from '@/components/ui';

const MEMBERSHIP_TAGS: Partial<Record<ClubMembership, TonedLabel>> = {
  pending: { label: 'Application pending', tone: 'warning' },
  member: { label: 'Your club', tone: 'primary' },
  admin: { label: 'Your club', tone: 'primary' },
};

interface ClubRowProps {
  club: ClubSummary;
  isSelected: boolean;
  onOpen: (clubId: string) => void;
}

export function ClubRow({ club, isSelected, onOpen }: ClubRowProps) {
  const membershipTag = MEMBERSHIP_TAGS[club.myMembership];
  return (
    <RowContainer isHighlighted={isSelected} onPress={() => onOpen(club.id)}>
      <Row gap="md">
        <ClubLogo club={club} />
        <Column fill align="flex-start" style={{ gap: 3 }}>
          <Text variant="row" weight="700">
            {club.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(club.city, formatCount(club.memberCount, 'member'))}
          </Text>
          {membershipTag && <Tag {...membershipTag} />}
        </Column>
        <Column align="flex-end">
          <Text variant="heading" isNumeric>
            {club.winCount}
          </Text>
          <Text variant="caption" color="textMuted">
            {club.winCount === 1 ? 'win' : 'wins'}
          </Text>
        </Column>
      </Row>
    </RowContainer>
  );
}
