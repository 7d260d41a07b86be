import { type EntryImportReport, formatCount } from '@featherline/shared';
import { Button, FileButton, Group, NativeSelect } from '@mantine/core';
import { useRef } from 'react';

import { RowList, RowText, Section } from '@/components/ui';
import { buildOptions } from '@/utils/forms';

import { ENTRY_LIST_FILE_TYPES } from './FileChoice';
import { changeMapping, ENCODING_LABELS, type ImportOptionsProps, type TextEncoding } from './importOptions';

const ENCODING_OPTIONS = [{ value: '', label: 'Choose…', disabled: true }, ...buildOptions(ENCODING_LABELS)];

interface FileCardProps extends ImportOptionsProps {
  file: File;
  report: EntryImportReport | null;
  onSelectFile: (file: File | null) => void;
}

export function FileCard({ file, report, options, onChange, onSelectFile }: FileCardProps) {
  const resetInputRef = useRef<() => void>(null);
  const isTextFile = report ? report.encoding !== null : !/\.xlsx?$/i.test(file.name);

  function selectFile(selectedFile: File | null) {
    onSelectFile(selectedFile);
    resetInputRef.current?.();
  }

  return (
    <Section title="File">
      <RowList>
        <Group wrap="nowrap">
          <RowText title={file.name} detail={report && formatCount(report.rows.length, 'row')} />
          <FileButton accept={ENTRY_LIST_FILE_TYPES} resetRef={resetInputRef} onChange={selectFile}>
            {(buttonProps) => (
              <Button {...buttonProps} variant="light">
                Change
              </Button>
            )}
          </FileButton>
        </Group>
        {isTextFile && (
          <NativeSelect
            label="Text encoding"
            description="Change this if letters in the names look wrong."
            data={ENCODING_OPTIONS}
            value={options.encoding ?? report?.encoding ?? ''}
            onChange={(event) =>
              onChange(changeMapping(options, { encoding: event.currentTarget.value as TextEncoding }))
            }
          />
        )}
      </RowList>
    </Section>
  );
}
