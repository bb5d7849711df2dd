/** The range from `start` up to, but not including, `end`. */
export interface TextRange {
  start: number;
  end: number;
}

// iOS draws nothing for a text view that is taller than the GPU's largest texture.
const BLOCK_LIMITS = { maxLength: 1200, maxLineCount: 40 };
const EXCERPT_LIMITS = { maxLength: 360, maxLineCount: 10 };
/** How much of the text before the focus an excerpt keeps. */
const LEAD_LENGTH = 80;

/** Moves `index` past the second half of a surrogate pair. */
function alignToCharacter(text: string, index: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index + 1 : index;
}

/** Returns the end of the longest range from `start` within `limits`, after a line or word where possible. */
function findEnd(text: string, start: number, limits: typeof BLOCK_LIMITS) {
  const candidate = text
    .slice(start, start + limits.maxLength)
    .split('\n', limits.maxLineCount)
    .join('\n');
  const candidateEnd = start + candidate.length;
  if (candidateEnd === text.length) {
    return candidateEnd;
  }
  const breakIndex = ['\n', ' ']
    .map(separator => candidate.lastIndexOf(separator))
    .find(index => index > candidate.length / 2);
  return breakIndex === undefined
    ? alignToCharacter(text, candidateEnd)
    : start + breakIndex + 1;
}

/** Divides `text` into consecutive ranges that are each small enough for one text view. */
export function splitIntoBlocks(text: string): TextRange[] {
  const blocks: TextRange[] = [];
  let start = 0;
  while (start < text.length) {
    const end = findEnd(text, start, BLOCK_LIMITS);
    blocks.push({ start, end });
    start = end;
  }
  return blocks;
}

/** Returns a short range that contains `focusIndex`, from the start of `text` where possible. */
export function findExcerpt(text: string, focusIndex: number): TextRange {
  const openingEnd = findEnd(text, 0, EXCERPT_LIMITS);
  if (focusIndex < openingEnd || openingEnd === text.length) {
    return { start: 0, end: openingEnd };
  }
  const lead = text.slice(Math.max(0, focusIndex - LEAD_LENGTH), focusIndex);
  const lineLead = lead.split('\n').slice(-3).join('\n');
  const wordLead = lineLead.replace(/^\S*\s/, '');
  const start = alignToCharacter(text, focusIndex - wordLead.length);
  return { start, end: findEnd(text, start, EXCERPT_LIMITS) };
}
