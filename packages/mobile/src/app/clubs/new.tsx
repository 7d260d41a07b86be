export { CreateClubScreen as default } from '@/screens/clubForm/CreateClubScreen';
