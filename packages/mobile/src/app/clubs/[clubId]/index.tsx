import { useLocalSearchParams } from 'expo-router';

import { ClubDetailScreen } from '@/screens/clubDetail/ClubDetailScreen';

export default function ClubRoute() {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return <ClubDetailScreen clubId={clubId} />;
}
