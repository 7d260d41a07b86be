export { SessionSummaryScreen as default } from '@/screens/sessionMatches/SessionSummaryScreen';
