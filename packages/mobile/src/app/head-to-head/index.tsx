export { HeadToHeadScreen as default } from '@/screens/headToHead/HeadToHeadScreen';
