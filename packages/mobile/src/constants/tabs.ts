import type { IconName } from '@/components/ui';

export interface TabDefinition {
  href: string;
  label: string;
  icon: IconName;
}

export const TABS: TabDefinition[] = [
  { href: '/', label: 'Discover', icon: 'discover' },
  { href: '/events', label: 'Events', icon: 'trophy' },
  { href: '/sessions', label: 'Sessions', icon: 'shuttle' },
  { href: '/clubs', label: 'Clubs', icon: 'group' },
  { href: '/me', label: 'Me', icon: 'profile' },
];
