export { ClubsScreen as default } from '@/screens/clubs/ClubsScreen';
