import { api, CURSOR_PAGINATION, fetchClient, flattenPages } from '@featherline/shared';
import { useMutation } from '@tanstack/react-query';

import { INLINE_ERROR } from './mutationOptions';

const JOB_POLL_INTERVAL_MS = 1000;

export function useBwfImportsQuery() {
  return api.useInfiniteQuery(
    'get',
    '/admin/bwf-imports',
    { params: { query: { limit: 10 } } },
    {
      ...CURSOR_PAGINATION,
      refetchInterval: ({ state }) => flattenPages(state.data).some((job) => !job.finishedAt) && JOB_POLL_INTERVAL_MS,
    },
  );
}

export function useCreateBwfImportMutation() {
  return useMutation({
    ...INLINE_ERROR,
    mutationFn({ files, eventName }: { files: File[]; eventName: string }) {
      const formData = new FormData();
      // Every tournament has a `draw-1.json`, so a file keeps its directory in its name.
      for (const file of files) formData.append('files', file, file.webkitRelativePath || file.name);
      if (eventName.trim()) formData.append('eventName', eventName);

      // The generated type declares a binary part as a string, so the serializer supplies the real body.
      return fetchClient.POST('/admin/bwf-imports', { body: { files: [] }, bodySerializer: () => formData });
    },
  });
}
