export { OwnMatchesScreen as default } from '@/screens/me/OwnMatchesScreen';
