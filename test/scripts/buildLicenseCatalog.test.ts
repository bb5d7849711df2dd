import { buildLicenseCatalog } from '../../scripts/licenses/buildLicenseCatalog';
import { getLicenseText } from '../../src/screens/Licenses/licenseCatalog';

const catalog = buildLicenseCatalog([
  {
    name: 'beta',
    version: '2.0.0',
    license: 'MIT',
    text: '(c) B\r\n\r\nShared\r\nterms.',
  },
  {
    name: 'alpha',
    version: '1.0.0',
    license: 'MIT',
    text: '(c) A\n\nShared terms.\n',
  },
]);

test('stores a paragraph once, however its lines are wrapped', () => {
  expect(catalog.paragraphs).toEqual(['(c) B', 'Shared terms.', '(c) A']);
});

test('keeps the full text of each library, in name order', () => {
  expect(
    catalog.libraries.map(library => getLicenseText(catalog, library)),
  ).toEqual(['(c) A\n\nShared terms.', '(c) B\n\nShared terms.']);
});
