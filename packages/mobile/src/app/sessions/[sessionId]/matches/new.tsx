export { AddMatchScreen as default } from '@/screens/sessionMatchForm/AddMatchScreen';
