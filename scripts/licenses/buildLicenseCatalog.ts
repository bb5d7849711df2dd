import type {
  LibraryLicense,
  LicenseCatalog,
} from '../../src/screens/Licenses/licenseCatalog';

export interface LibraryNotice extends Omit<
  LibraryLicense,
  'paragraphIndexes'
> {
  text: string;
}

/** Joins hard-wrapped lines, so that the text reflows and equal paragraphs match. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

export function buildLicenseCatalog(notices: LibraryNotice[]): LicenseCatalog {
  const paragraphs = [
    ...new Set(notices.flatMap(({ text }) => splitParagraphs(text))),
  ];
  const libraries = notices
    .map(({ text, ...library }) => ({
      ...library,
      paragraphIndexes: splitParagraphs(text).map(paragraph =>
        paragraphs.indexOf(paragraph),
      ),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  return { libraries, paragraphs };
}
