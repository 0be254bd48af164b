import { createTagLabels, splitTagLabel } from './tagLabels';

function buildPlayers(names: (string | null)[]) {
  return names.map((displayName, index) => ({ id: `user-${index}`, displayName }));
}

test.each<[string, (string | null)[], string[]]>([
  ['keeps a short name whole', ['Mei Lin'], ['Mei Lin']],
  ['shortens a long name to an initial', ['Daniel Okafor'], ['Daniel O.']],
  ['keeps an initial outside the BMP whole', ['Yoshinori 𠮷田'], ['Yoshinori 𠮷.']],
  [
    'keeps full names whose short forms collide',
    ['Daniel Okafor', 'Daniel Owen'],
    ['Daniel Okafor', 'Daniel Owen'],
  ],
  ['numbers namesakes, whatever their case', ['Kim', 'kim'], ['Kim (1)', 'kim (2)']],
  ['numbers namesakes when one is in NFD', ['김', '김'.normalize('NFD')], ['김 (1)', '김 (2)']],
  ['does not number former members', [null, null], ['Former member', 'Former member']],
])('%s', (_description, names, expectedLabels) => {
  expect(Object.values(createTagLabels(buildPlayers(names)))).toEqual(expectedLabels);
});

test('numbers namesakes alike in any input order', () => {
  const players = buildPlayers(['Kim', 'Kim', 'Kim']);
  expect(createTagLabels([...players].reverse())).toEqual(createTagLabels(players));
});

test('separates the number of a namesake from the name', () => {
  expect(splitTagLabel('Kim (2)')).toEqual({ name: 'Kim', suffix: '(2)' });
});
