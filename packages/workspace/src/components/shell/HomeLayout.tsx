import { Outlet } from 'react-router';

import { HOME_PAGES } from '@/pageDefinitions';
import { useProfileQuery } from '@/queries/account';

import { Shell } from './Shell';

export function HomeLayout() {
  const isPlatformAdmin = useProfileQuery().data?.isPlatformAdmin;
  return (
    <Shell links={HOME_PAGES.filter((page) => isPlatformAdmin || !page.isForAdmins)}>
      <Outlet />
    </Shell>
  );
}
