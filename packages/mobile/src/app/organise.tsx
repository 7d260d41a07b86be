export { OrganiseScreen as default } from '@/screens/organise/OrganiseScreen';
