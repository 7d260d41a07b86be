export { EditSessionScreen as default } from '@/screens/sessionForm/EditSessionScreen';
