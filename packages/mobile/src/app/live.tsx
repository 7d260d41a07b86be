export { LiveMatchesScreen as default } from '@/screens/discover/LiveMatchesScreen';
