import { api } from '@featherline/shared';

const meta = { hasInlineError: true };

export function useSaveResultMutation() {
  return api.useMutation('put', '/organiser/matches/{matchId}/result', { meta });
}

export function useClearResultMutation() {
  return api.useMutation('delete', '/organiser/matches/{matchId}/result', { meta });
}
