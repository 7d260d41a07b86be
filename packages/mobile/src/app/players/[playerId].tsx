import { useLocalSearchParams } from 'expo-router';

import { PlayerScreen } from '@/screens/player/PlayerScreen';

export default function PlayerRoute() {
  const { playerId, tab } = useLocalSearchParams<{ playerId: string; tab?: string }>();
  return <PlayerScreen key={playerId} playerId={playerId} initialTab={tab} />;
}
