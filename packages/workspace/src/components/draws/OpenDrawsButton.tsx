import { Button } from '@mantine/core';
import { Link } from 'react-router';

import { useManagedEvent } from '@/hooks/useManagedEvent';

/** Renders nothing for a scorer, who has no Draws page. */
export function OpenDrawsButton() {
  if (useManagedEvent().role === 'scorer') return null;
  return (
    <Button component={Link} to="../draws">
      Open draws
    </Button>
  );
}
