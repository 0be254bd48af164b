import { i18n } from '.';

afterEach(() => jest.restoreAllMocks());

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const texts = [0, 1, 2].map((count) => i18n.t('board.courtCount', { count }));

  expect(texts).toEqual(['0 courts', '1 court', '2 courts']);
});
