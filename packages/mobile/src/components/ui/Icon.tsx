import type { ColorName } from '@featherline/shared';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useColors } from '@/constants/theme';

const GLYPHS = {
  add: 'plus',
  addPerson: 'account-plus-outline',
  addPhoto: 'image-plus-outline',
  admin: 'shield-account-outline',
  back: 'chevron-left',
  bell: 'bell-outline',
  block: 'account-cancel-outline',
  bracket: 'tournament',
  calendar: 'calendar-blank-outline',
  camera: 'camera-outline',
  cancel: 'close-circle-outline',
  chart: 'chart-bar',
  check: 'check-bold',
  checkAll: 'check-all',
  checked: 'check-circle',
  clipboard: 'clipboard-text-outline',
  clock: 'clock-outline',
  close: 'close',
  club: 'shield-outline',
  delete: 'trash-can-outline',
  discover: 'compass-outline',
  document: 'file-document-outline',
  dropdown: 'menu-down',
  edit: 'pencil-outline',
  email: 'email-outline',
  error: 'alert-circle-outline',
  fee: 'cash',
  filter: 'tune-variant',
  flag: 'flag-outline',
  forward: 'chevron-right',
  group: 'account-group-outline',
  headToHead: 'sword-cross',
  info: 'information-outline',
  level: 'signal-cellular-2',
  locate: 'crosshairs-gps',
  location: 'map-marker-outline',
  lock: 'lock-outline',
  map: 'map-outline',
  medal: 'medal',
  more: 'dots-horizontal',
  offline: 'cloud-off-outline',
  pause: 'pause-circle-outline',
  person: 'account-outline',
  phone: 'phone-outline',
  profile: 'account-circle-outline',
  removePerson: 'account-minus-outline',
  repeat: 'calendar-refresh-outline',
  retry: 'refresh',
  scoreboard: 'scoreboard-outline',
  search: 'magnify',
  settings: 'cog-outline',
  share: 'share-variant-outline',
  shuttle: 'badminton',
  signOut: 'logout',
  star: 'star-outline',
  starFilled: 'star',
  success: 'check-circle-outline',
  swap: 'swap-horizontal',
  theme: 'theme-light-dark',
  trophy: 'trophy-outline',
  unchecked: 'circle-outline',
  waiting: 'timer-sand',
  warning: 'alert-outline',
} as const;

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'textMuted' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={GLYPHS[name]} size={size} color={useColors()[color]} />;
}
