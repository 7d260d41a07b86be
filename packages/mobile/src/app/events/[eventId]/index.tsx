import { useLocalSearchParams } from 'expo-router';

import { EventDetailScreen } from '@/screens/eventDetail/EventDetailScreen';

export default function EventRoute() {
  const { eventId, tab } = useLocalSearchParams<{ eventId: string; tab?: string }>();
  return <EventDetailScreen key={eventId} eventId={eventId} initialTab={tab} />;
}
