import {say, words} from '../../domain/wording/say';
import '../../src/text';

const pathsIn = tree =>
  Object.entries(tree).flatMap(([name, branch]) =>
    typeof branch === 'string'
      ? name
      : pathsIn(branch).map(rest => `${name}.${rest}`),
  );

test('say gives what i18next gives, for every sentence and its forms', () => {
  const paths = pathsIn(words.getResourceBundle('en', 'translation'));
  expect(paths).toContain('opening.wrong.title_dose');
  for (const [key, context] of paths.map(path => path.split('_'))) {
    for (const count of [{}, {count: 0}, {count: 1}, {count: 2}]) {
      const values = {...count, context, name: '$& <b> {{no}}', senior: 'Rose'};
      expect(say(key, values)).toBe(words.t(key, values));
    }
  }
});
