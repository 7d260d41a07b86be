import { AppShell, Burger, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiLogout } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link, NavLink, ScrollRestoration } from 'react-router';

import { Icon, IconButton, Logo } from '@/components/ui';
import { useIsPhone } from '@/hooks/useIsPhone';
import type { NavigationPage } from '@/pageDefinitions';
import { useProfileQuery, useSignOutMutation } from '@/queries/account';

import classes from './Shell.module.css';

interface ShellProps {
  links: Omit<NavigationPage, 'load'>[];
  children: ReactNode;
}

/** The sidebar on a laptop, and a header with a menu at phone width. */
export function Shell({ links, children }: ShellProps) {
  const [isMenuOpen, menu] = useDisclosure();
  const isPhone = useIsPhone();

  return (
    <AppShell
      header={{ height: { base: 52, sm: 0 } }}
      navbar={{ width: 200, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" pl="md" pr={4} justify="space-between">
          <Logo />
          <Burger aria-label="Menu" size="sm" w={44} h={44} p={13} opened={isMenuOpen} onClick={menu.toggle} />
        </Group>
      </AppShell.Header>

      <AppShell.Navbar className={classes.navbar} inert={isPhone && !isMenuOpen}>
        <Link to="/" className={classes.logo}>
          <Logo />
        </Link>
        <Stack gap={4} flex={1}>
          {links.map(({ path, label, icon }) => (
            <NavLink key={path} to={path} className={classes.link} onClick={menu.close}>
              <Icon path={icon} size={22} />
              {label}
            </NavLink>
          ))}
        </Stack>
        <AccountRow />
      </AppShell.Navbar>

      <AppShell.Main>{children}</AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}

function AccountRow() {
  const profile = useProfileQuery().data;
  const signOut = useSignOutMutation();

  return (
    <Group justify="space-between" wrap="nowrap" gap={4} pl="sm" pt="sm">
      <Text size="sm" fw={600} truncate>
        {profile?.displayName}
      </Text>
      <IconButton label="Sign out" icon={mdiLogout} loading={signOut.isPending} onClick={() => signOut.mutate({})} />
    </Group>
  );
}
