export { EditMatchScreen as default } from '@/screens/sessionMatchForm/EditMatchScreen';
