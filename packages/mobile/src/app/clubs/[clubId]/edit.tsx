export { EditClubScreen as default } from '@/screens/clubForm/EditClubScreen';
