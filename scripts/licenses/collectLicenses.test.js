import { dependencies } from '../../package.json';
import licenses from '../../src/screens/Settings/licenses.json';
import { collectLicenses } from './collectLicenses.mjs';

function getLicenseText(name) {
  const [, , paragraphIndexes] = licenses.works.find(
    ([workName]) => workName === name,
  );
  return paragraphIndexes.map(index => licenses.paragraphs[index]).join('\n');
}

test('licenses.json equals the output of `node scripts/generateLicenses.mjs`', () => {
  expect(licenses).toEqual(collectLicenses());
});

test('lists every dependency in package.json', () => {
  expect(licenses.works.map(([name]) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test.each([
  ['the font', 'Inter', 'SIL OPEN FONT LICENSE Version 1.1'],
  ['a direct dependency', 'react', 'Copyright (c) Meta Platforms'],
  ['an indirect dependency', 'immer', 'Michel Weststrate'],
  [
    'a package without a license file',
    '@react-native-async-storage/async-storage',
    'Permission is hereby granted',
  ],
  [
    'a package with only the Apache header',
    '@notifee/react-native',
    '4. Redistribution.',
  ],
])('includes the license text of %s', (description, name, expectedText) => {
  expect(getLicenseText(name)).toContain(expectedText);
});
