import { joinDetails, type PlayerSummary } from '@featherline/shared';

import { Avatar, ListRow, type ListRowProps, OptionRow } from '@/components/ui';

interface PlayerRowProps extends Pick<ListRowProps, 'onPress' | 'tag' | 'trailing' | 'isHighlighted' | 'role'> {
  player: PlayerSummary;
  /** Follows the club or country, which tell namesakes apart. */
  detail?: string | null;
  /** Makes the row an option of a choice. */
  isSelected?: boolean;
}

export function PlayerRow({ player, detail, isSelected, ...props }: PlayerRowProps) {
  const rowProps = {
    title: player.name,
    subtitle: joinDetails(player.clubName ?? player.nationality, detail),
    leading: <Avatar subject={player} />,
    ...props,
  };
  return isSelected === undefined ? <ListRow {...rowProps} /> : <OptionRow isSelected={isSelected} {...rowProps} />;
}
