export { CreateSessionScreen as default } from '@/screens/sessionForm/CreateSessionScreen';
