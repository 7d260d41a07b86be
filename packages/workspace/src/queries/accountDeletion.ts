import { api } from '@featherline/shared';

import { endSession } from '@/store/auth';
import { showToast } from '@/utils/feedback';

/** Never cached, so that the confirmation cannot name an outdated list. */
export function useDeletionPreviewQuery() {
  return api.useQuery('get', '/me/deletion-preview', undefined, { gcTime: 0 });
}

export function useDeleteAccountMutation() {
  return api.useMutation('delete', '/me', {
    meta: { hasInlineError: true, skipInvalidation: true },
    onSuccess() {
      endSession();
      showToast('Your account has been deleted');
    },
  });
}
