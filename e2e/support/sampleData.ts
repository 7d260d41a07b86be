import path from 'node:path';

/** In alphabetical order, which is also the order of strength in `playMatches`. */
export const PLAYER_NAMES = [
  'Adam Keller',
  'Ben Osei',
  'Carl Novak',
  'Dev Shah',
  'Emil Berg',
  'Finn Walsh',
  'Gus Marsh',
  'Hugo Costa',
  'Ivan Sato',
  'Jon Brandt',
  'Kai Mori',
  'Leo Vogt',
  'Max Aziz',
  'Nils Falk',
  'Omar Hadi',
  'Piers Featherstonehaugh-Cholmondeley Jr',
];
export const PAIR_NAMES = PLAYER_NAMES.slice(0, 8).map((name, index) => `${name} / ${PLAYER_NAMES[index + 8]}`);
export const TEAM_NAMES = ['Ashby Aces', 'Brook Park', 'Castle Hill'];

export const TEAM_ENTRY_NAMES = TEAM_NAMES.map(
  (name, index) => `${name}: ${PLAYER_NAMES.slice(index * 3, index * 3 + 3).join(' / ')}`,
);
export const TEAM_CATEGORY = { name: 'Club teams', discipline: 'team', rubbers: ['MS', 'MD', '3v3'] };
export const GROUPS_CATEGORY = { name: 'MD A', discipline: 'MD', format: 'groups_knockout' };
export const DOUBLES_CATEGORY = { name: 'XD A', discipline: 'XD' };

export const PHOTO_PATH = path.resolve(__dirname, '../../packages/mobile/assets/icon.png');
