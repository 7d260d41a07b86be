export { OwnEntriesScreen as default } from '@/screens/me/OwnEntriesScreen';
