export { ApplicationsScreen as default } from '@/screens/clubApplications/ApplicationsScreen';
