import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiBadminton } from '@mdi/js';
import { isRouteErrorResponse, Link, useRouteError } from 'react-router';

import { EmptyState } from '@/components/ui';

export function RouteError() {
  const error = useRouteError();

  if (isRouteErrorResponse(error) && error.status === 404) {
    const homeButton = (
      <Button component={Link} to="/">
        Go to your tournaments
      </Button>
    );
    return (
      <EmptyState
        icon={mdiBadminton}
        title="Page not found"
        message="This link doesn’t lead anywhere."
        action={homeButton}
      />
    );
  }

  const reloadButton = <Button onClick={() => location.reload()}>Reload</Button>;
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      tone="danger"
      title="Something went wrong"
      message="This page couldn’t be shown. Everything you’ve saved is safe."
      action={reloadButton}
    />
  );
}
