export const SIDE_SIZE_OPTIONS = [
  { value: 1, label: 'Singles' },
  { value: 2, label: 'Doubles' },
  { value: 3, label: '3v3' },
];
