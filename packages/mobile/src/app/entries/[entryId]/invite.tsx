import { useLocalSearchParams } from 'expo-router';

import { InvitePlayersScreen } from '@/screens/entryDetail/InvitePlayersScreen';

export default function InvitePlayersRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <InvitePlayersScreen entryId={entryId} />;
}
