import { formatShortName, swapPlayers } from './lineUp';

const [mina, jon, rafi, otherJon] = ['Mina Park', 'Jon Keller', 'Rafi Hadi', 'Jon Abel'].map((name) => ({
  id: name,
  name,
}));

test('swapping two players of a line-up exchanges their slots', () => {
  const lineUp = { sideA: [mina, jon], sideB: [rafi, otherJon] };

  expect(swapPlayers(lineUp, jon, rafi)).toEqual({ sideA: [mina, rafi], sideB: [jon, otherJon] });
});

test('only players who share a first name keep their full names', () => {
  const roster = [mina, jon, otherJon];

  expect(roster.map((player) => formatShortName(player, roster))).toEqual(['Mina', 'Jon Keller', 'Jon Abel']);
});
