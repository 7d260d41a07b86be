import { FileDropZone, RowList, RowText, Section, SplitLayout } from '@/components/ui';

// Android's web view maps `.csv` to one MIME type, and storage providers label CSV files with either of two.
export const ENTRY_LIST_FILE_TYPES = '.csv,.tsv,.txt,.xlsx,text/csv';

export function FileChoice({ onSelect }: { onSelect: (file: File | undefined) => void }) {
  const aside = (
    <Section title="What works">
      <RowList>
        <RowText
          title="Your own spreadsheet"
          detail="One entry a row, with headings such as Category, Name, Partner, Club and Seed."
        />
        <RowText title="An online form’s responses" detail="You can say what each column means before importing." />
        <RowText title="A Tournament Planner export" detail="A sheet for each category, with its partners and seeds." />
      </RowList>
    </Section>
  );

  return (
    <SplitLayout aside={aside}>
      <Section title="Entry list">
        <FileDropZone
          label="Choose a file, or drop it here"
          hint="CSV or XLSX, up to 5 MB. You check a preview before anything is saved."
          accept={ENTRY_LIST_FILE_TYPES}
          onSelect={([file]) => onSelect(file)}
        />
      </Section>
    </SplitLayout>
  );
}
