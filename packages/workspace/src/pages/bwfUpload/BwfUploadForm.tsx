import { formatCount } from '@featherline/shared';
import { Button, Card, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useController, useForm } from 'react-hook-form';

import { Banner, FileDropZone } from '@/components/ui';
import { useCreateBwfImportMutation } from '@/queries/bwfImports';
import { bindField, buildSubmitCallbacks } from '@/utils/forms';

export function BwfUploadForm() {
  const form = useForm<{ files: File[]; eventName: string }>({
    mode: 'onChange',
    defaultValues: { files: [], eventName: '' },
  });
  const { field: filesField } = useController({
    control: form.control,
    name: 'files',
    rules: { required: 'Choose at least one JSON file.' },
  });
  const createImport = useCreateBwfImportMutation();
  const { errors } = form.formState;
  const files = filesField.value;

  function selectFiles(selectedFiles: File[]) {
    filesField.onChange(selectedFiles.filter((file) => /\.json$/i.test(file.name)));
  }

  const submitForm = form.handleSubmit((values) =>
    createImport.mutate(
      values,
      buildSubmitCallbacks(form, () => form.reset()),
    ),
  );

  return (
    <Card component="form" noValidate onSubmit={submitForm}>
      <Stack>
        <Text size="sm" c="dimmed">
          BWF’s calendars, draws, day lists, team ties and biographies, as JSON files in any order. Uploading a file
          again changes nothing.
        </Text>
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
          <FileDropZone
            label="Choose files"
            hint="Up to 900, 100 MB in all"
            accept=".json"
            multiple
            onSelect={selectFiles}
          />
          <FileDropZone
            label="Choose a folder"
            hint="With every folder inside it"
            selectsDirectory
            onSelect={selectFiles}
          />
        </SimpleGrid>
        {files.length > 0 && (
          <Text size="sm" fw={500} lineClamp={3}>
            {files.map((file) => file.name).join(', ')}
          </Text>
        )}
        <TextInput
          {...bindField(form, 'eventName')}
          label="Tournament name (optional)"
          description="Only for files that don’t say which tournament they belong to."
        />
        <Banner tone="danger" message={(errors.files ?? errors.root)?.message} />
        <Button type="submit" loading={createImport.isPending}>
          {files.length > 0 ? `Import ${formatCount(files.length, 'file')}` : 'Import'}
        </Button>
      </Stack>
    </Card>
  );
}
