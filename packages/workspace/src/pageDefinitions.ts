import {
  mdiAccountCircleOutline,
  mdiAccountMultipleOutline,
  mdiBadminton,
  mdiCalendarClockOutline,
  mdiCogOutline,
  mdiEarth,
  mdiFlagOutline,
  mdiPrinterOutline,
  mdiScoreboardOutline,
  mdiShapeOutline,
  mdiTournament,
  mdiTrophyOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';
import type { ComponentType } from 'react';

export interface PageDefinition {
  path: string;
  /** Each page is a separate chunk that loads on first use. */
  load: () => Promise<ComponentType>;
  /** Pages below this one's path that have no link in the sidebar, such as `entries/import`. */
  subpages?: PageDefinition[];
}

export interface NavigationPage extends PageDefinition {
  label: string;
  /** An SVG path from `@mdi/js`. */
  icon: string;
}

/** The pages outside any event, in sidebar order. */
export const HOME_PAGES: (NavigationPage & { isForAdmins?: boolean })[] = [
  {
    path: '/',
    label: 'Tournaments',
    icon: mdiTrophyOutline,
    load: async () => (await import('./pages/home/HomePage')).HomePage,
  },
  {
    path: 'bwf-upload',
    label: 'BWF upload',
    icon: mdiEarth,
    isForAdmins: true,
    load: async () => (await import('./pages/bwfUpload/BwfUploadPage')).BwfUploadPage,
  },
  {
    path: 'moderation',
    label: 'Moderation',
    icon: mdiFlagOutline,
    isForAdmins: true,
    load: async () => (await import('./pages/moderation/ModerationPage')).ModerationPage,
  },
  {
    path: 'account',
    label: 'Account',
    icon: mdiAccountCircleOutline,
    load: async () => (await import('./pages/account/AccountPage')).AccountPage,
  },
];

/** The pages under `events/:eventId`, in sidebar order. */
export const EVENT_PAGES: (NavigationPage & { allowsScorers?: boolean })[] = [
  {
    path: 'overview',
    label: 'Overview',
    icon: mdiViewDashboardOutline,
    load: async () => (await import('./pages/overview/OverviewPage')).OverviewPage,
  },
  {
    path: 'categories',
    label: 'Categories',
    icon: mdiShapeOutline,
    load: async () => (await import('./pages/categories/CategoriesPage')).CategoriesPage,
  },
  {
    path: 'entries',
    label: 'Entries',
    icon: mdiAccountMultipleOutline,
    load: async () => (await import('./pages/entries/EntriesPage')).EntriesPage,
    subpages: [
      {
        path: 'entries/import',
        load: async () => (await import('./pages/entryImport/EntryImportPage')).EntryImportPage,
      },
    ],
  },
  {
    path: 'draws',
    label: 'Draws',
    icon: mdiTournament,
    load: async () => (await import('./pages/draws/DrawsPage')).DrawsPage,
  },
  {
    path: 'schedule',
    label: 'Schedule',
    icon: mdiCalendarClockOutline,
    load: async () => (await import('./pages/schedule/SchedulePage')).SchedulePage,
    subpages: [
      {
        path: 'schedule/setup',
        load: async () => (await import('./pages/schedule/setup/ScheduleSetupPage')).ScheduleSetupPage,
      },
      {
        path: 'schedule/jobs/:jobId',
        load: async () => (await import('./pages/schedule/autoSchedule/AutoSchedulePage')).AutoSchedulePage,
      },
    ],
  },
  {
    path: 'matches',
    label: 'Matches',
    icon: mdiBadminton,
    allowsScorers: true,
    load: async () => (await import('./pages/matches/MatchesPage')).MatchesPage,
  },
  {
    path: 'match-desk',
    label: 'Match desk',
    icon: mdiScoreboardOutline,
    allowsScorers: true,
    load: async () => (await import('./pages/matchDesk/MatchDeskPage')).MatchDeskPage,
  },
  {
    path: 'print',
    label: 'Print',
    icon: mdiPrinterOutline,
    load: async () => (await import('./pages/print/PrintPage')).PrintPage,
  },
  {
    path: 'settings',
    label: 'Settings',
    icon: mdiCogOutline,
    load: async () => (await import('./pages/settings/SettingsPage')).SettingsPage,
  },
];

/** Pages that need sign-in and have no sidebar. */
export const FULL_SCREEN_PAGES: PageDefinition[] = [
  { path: 'umpire/:matchId', load: async () => (await import('./pages/umpirePad/UmpirePadPage')).UmpirePadPage },
];

export const PUBLIC_PAGES: PageDefinition[] = [
  {
    path: 'display/:eventId',
    load: async () => (await import('./pages/venueDisplay/VenueDisplayPage')).VenueDisplayPage,
  },
];
