export { SidePickerScreen as default } from '@/screens/headToHead/SidePickerScreen';
