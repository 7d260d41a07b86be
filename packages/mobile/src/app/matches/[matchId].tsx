import { useLocalSearchParams } from 'expo-router';

import { MatchDetailScreen } from '@/screens/matchDetail/MatchDetailScreen';

export default function MatchRoute() {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <MatchDetailScreen matchId={matchId} />;
}
