import { useLocalSearchParams } from 'expo-router';

import { RegistrationScreen } from '@/screens/registration/RegistrationScreen';

export default function RegistrationRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <RegistrationScreen key={eventId} eventId={eventId} />;
}
