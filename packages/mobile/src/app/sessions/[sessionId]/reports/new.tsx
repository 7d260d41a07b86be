export { ReportComposerScreen as default } from '@/screens/sessionReports/ReportComposerScreen';
