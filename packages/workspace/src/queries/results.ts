import { api } from '@featherline/shared';

import { INLINE_ERROR } from './mutationOptions';

export function useSaveResultMutation() {
  return api.useMutation('put', '/organiser/matches/{matchId}/result', INLINE_ERROR);
}

export function useClearResultMutation() {
  return api.useMutation('delete', '/organiser/matches/{matchId}/result', INLINE_ERROR);
}
