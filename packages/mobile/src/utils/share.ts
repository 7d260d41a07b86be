import { resolveApiUrl } from '@featherline/shared';

import { getServices, reportError } from '@/services/registry';

/** Shares the web page that opens the app at `path`, such as `/events/{id}`. */
export function shareAppPath(path: string, title: string): void {
  getServices()
    .shareLink({ title, url: resolveApiUrl(`/share${path}`) })
    .catch(reportError);
}
