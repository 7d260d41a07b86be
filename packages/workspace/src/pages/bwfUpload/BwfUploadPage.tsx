import { SimpleGrid } from '@mantine/core';
import { mdiEarth } from '@mdi/js';

import { EmptyState, Page, PagedList, Section } from '@/components/ui';
import { useBwfImportsQuery } from '@/queries/bwfImports';

import { BwfImportRow } from './BwfImportRow';
import { BwfUploadForm } from './BwfUploadForm';

export function BwfUploadPage() {
  const importsQuery = useBwfImportsQuery();

  return (
    <Page title="BWF upload" caption="Platform admin">
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
        <Section title="New import">
          <BwfUploadForm />
        </Section>
        <Section title="Imports">
          <PagedList
            query={importsQuery}
            errorTitle="Couldn’t load the imports"
            emptyState={
              <EmptyState
                icon={mdiEarth}
                title="Nothing uploaded yet"
                message="Each upload appears here with its progress and warnings."
              />
            }
            renderItem={(job) => <BwfImportRow key={job.id} job={job} />}
          />
        </Section>
      </SimpleGrid>
    </Page>
  );
}
