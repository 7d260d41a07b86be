import { useLocalSearchParams } from 'expo-router';

import { SessionDetailScreen } from '@/screens/sessionDetail/SessionDetailScreen';

export default function SessionRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionDetailScreen key={sessionId} sessionId={sessionId} />;
}
