import { type EntryImportOptions, type ExportFormat, fetchClient } from '@featherline/shared';
import { useMutation } from '@tanstack/react-query';

export interface EntryListUpload {
  file: File;
  options: EntryImportOptions;
}

export interface ExportRequest {
  subject: 'entries' | 'results';
  format: ExportFormat;
}

async function postEntryList(eventId: string, step: 'import' | 'import/preview', { file, options }: EntryListUpload) {
  const formData = new FormData();
  formData.append('file', file);
  formData.append('options', JSON.stringify(options));

  const { data } = await fetchClient.POST(`/organiser/events/{eventId}/entries/${step}`, {
    params: { path: { eventId } },
    // The generated type declares a binary part as a string, so the serializer supplies the real body.
    body: { file: file.name },
    bodySerializer: () => formData,
  });
  if (!data) throw new Error(`POST entries/${step} returned no body`);
  return data;
}

export function usePreviewImportMutation(eventId: string) {
  return useMutation({
    mutationFn: (upload: EntryListUpload) => postEntryList(eventId, 'import/preview', upload),
    meta: { hasInlineError: true, skipInvalidation: true },
  });
}

export function useImportEntriesMutation(eventId: string) {
  return useMutation({ mutationFn: (upload: EntryListUpload) => postEntryList(eventId, 'import', upload) });
}

export function useExportMutation(eventId: string) {
  return useMutation({
    async mutationFn({ subject, format }: ExportRequest): Promise<File> {
      const { data, response } = await fetchClient.GET(`/organiser/events/{eventId}/${subject}/export`, {
        params: { path: { eventId }, query: { format } },
        parseAs: 'blob',
      });
      if (!data) throw new Error(`GET ${subject}/export returned no body`);

      const fileName = /filename="(.+)"/.exec(response.headers.get('Content-Disposition') ?? '')?.[1];
      return new File([data], fileName ?? `${subject}.${format}`, { type: data.type });
    },
    meta: { skipInvalidation: true },
  });
}
