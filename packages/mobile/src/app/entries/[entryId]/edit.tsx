import { useLocalSearchParams } from 'expo-router';

import { EditEntryScreen } from '@/screens/entryDetail/EditEntryScreen';

export default function EditEntryRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EditEntryScreen entryId={entryId} />;
}
