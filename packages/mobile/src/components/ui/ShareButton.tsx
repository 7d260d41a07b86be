import { type ColorName, resolveApiUrl } from '@featherline/shared';

import { getServices, reportError } from '@/services/registry';

import { IconButton } from './IconButton';

interface ShareButtonProps {
  /** A route of the app, such as `/events/{id}`. */
  path: string;
  title: string;
  color?: ColorName;
}

/** Shares the web page that opens the app at `path`. */
export function ShareButton({ path, title, color }: ShareButtonProps) {
  function shareLink(): void {
    getServices()
      .shareLink({ title, url: resolveApiUrl(`/share${path}`) })
      .catch(reportError);
  }

  return <IconButton icon="share" color={color} accessibilityLabel="Share" onPress={shareLink} />;
}
