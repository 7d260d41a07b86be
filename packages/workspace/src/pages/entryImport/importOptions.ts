import type { ColumnChoice, ColumnField, EntryImportOptions, SheetOptions } from '@featherline/shared';

export type TextEncoding = NonNullable<EntryImportOptions['encoding']>;

export const ENCODING_LABELS: Record<TextEncoding, string> = {
  utf_8: 'Unicode (UTF-8)',
  utf_16: 'Unicode (UTF-16)',
  cp1252: 'Western European (Windows)',
  mac_roman: 'Western European (Mac)',
  cp1250: 'Central European (Windows)',
  cp1251: 'Cyrillic (Windows)',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  cp932: 'Japanese',
  cp949: 'Korean',
};

export const PLAYER_FIELD_LABELS = {
  name: 'Full name',
  first_name: 'First name',
  last_name: 'Surname',
  gender: 'Gender',
  birth_year: 'Birth year',
  phone: 'Phone',
  club: 'Club',
};

export const FIELD_LABELS: Record<ColumnField, string> = {
  category: 'Category',
  ...PLAYER_FIELD_LABELS,
  team_name: 'Team name',
  seed: 'Seed',
  paid: 'Paid',
  status: 'Status',
  entry_number: 'Entry number',
};

/** Answers refer to rows and players of the previous reading of the file, so a new reading discards them. */
export function changeMapping(options: EntryImportOptions, changes: EntryImportOptions): EntryImportOptions {
  return { ...options, ...changes, answers: {} };
}

export function findSheetOptions(options: EntryImportOptions, sheetIndex: number): SheetOptions | undefined {
  return options.sheets?.find((sheet) => sheet.sheetIndex === sheetIndex);
}

export function changeSheet(options: EntryImportOptions, changes: SheetOptions): EntryImportOptions {
  const otherSheets = options.sheets?.filter((sheet) => sheet.sheetIndex !== changes.sheetIndex) ?? [];
  return changeMapping(options, {
    sheets: [...otherSheets, { ...findSheetOptions(options, changes.sheetIndex), ...changes }],
  });
}

export function changeColumn(
  options: EntryImportOptions,
  sheetIndex: number,
  column: ColumnChoice,
): EntryImportOptions {
  const columns = findSheetOptions(options, sheetIndex)?.columns ?? [];
  const otherColumns = columns.filter(({ columnIndex }) => columnIndex !== column.columnIndex);
  return changeSheet(options, { sheetIndex, columns: [...otherColumns, column] });
}

export interface ImportOptionsProps {
  options: EntryImportOptions;
  onChange: (options: EntryImportOptions) => void;
}
