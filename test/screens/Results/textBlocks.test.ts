import fc from 'fast-check';
import {
  findExcerpt,
  splitIntoBlocks,
} from '../../../src/screens/Results/textBlocks';

const TEXTS = fc
  .array(fc.constantFrom('word', ' ', '\n', '🙂', '字'.repeat(90)), {
    minLength: 1,
    maxLength: 600,
    size: 'max',
  })
  .map(parts => parts.join(''));

function listBlocks(text: string): string[] {
  return splitIntoBlocks(text).map(({ start, end }) => text.slice(start, end));
}

test('the blocks add up to the text', () => {
  fc.assert(fc.property(TEXTS, text => listBlocks(text).join('') === text));
});

test('no block starts inside a surrogate pair', () => {
  const blocks = listBlocks(`a${'🙂'.repeat(2000)}`);
  expect(blocks.filter(block => /^[\uDC00-\uDFFF]/.test(block))).toEqual([]);
});

test('an output of 4,096 line breaks has no block over 40 lines', () => {
  const lengths = listBlocks('\n'.repeat(4096)).map(block => block.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(40);
});

test('an excerpt contains its focus', () => {
  fc.assert(
    fc.property(TEXTS, fc.nat(), (text, offset) => {
      const characters = [...text];
      const focusIndex = characters
        .slice(0, offset % characters.length)
        .join('').length;
      const { start, end } = findExcerpt(text, focusIndex);
      return start <= focusIndex && focusIndex < end;
    }),
  );
});
