import { expect, test } from 'vitest';

import { changeColumn, changeSheet } from './importOptions';

const OPTIONS = {
  answers: { question: 'new' },
  sheets: [
    {
      sheetIndex: 0,
      headerRowNumber: 2,
      columns: [
        { columnIndex: 0, field: 'name' },
        { columnIndex: 1, field: 'club' },
      ],
    },
  ],
};

test('a column’s new field keeps the sheet’s other corrections', () => {
  expect(changeColumn(OPTIONS, 0, { columnIndex: 1, field: null }).sheets).toEqual([
    {
      sheetIndex: 0,
      headerRowNumber: 2,
      columns: [
        { columnIndex: 0, field: 'name' },
        { columnIndex: 1, field: null },
      ],
    },
  ]);
});

test('a correction to one sheet keeps the other sheets', () => {
  expect(changeSheet(OPTIONS, { sheetIndex: 1, isSkipped: true }).sheets).toContainEqual(OPTIONS.sheets[0]);
});

test('a changed mapping discards the answers', () => {
  expect(changeSheet(OPTIONS, { sheetIndex: 0, headerRowNumber: 1 }).answers).toEqual({});
});
