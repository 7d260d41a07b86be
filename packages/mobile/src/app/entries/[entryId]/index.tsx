import { useLocalSearchParams } from 'expo-router';

import { EntryDetailScreen } from '@/screens/entryDetail/EntryDetailScreen';

export default function EntryRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EntryDetailScreen key={entryId} entryId={entryId} />;
}
