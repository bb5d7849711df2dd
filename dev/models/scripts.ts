export const READABLE_TEXT =
  'A phone runs a language model by reading its weights from memory once for every token. ' +
  'Smaller files therefore answer faster, while larger ones usually write better. ' +
  'Heat matters too: after several minutes the processor slows down to protect itself. ' +
  'Long prompts delay the first word, because all input is evaluated before any output appears. ' +
  'Measure each candidate on real hardware, repeat it three times, and compare medians.';

/** 16 tokens. No UTF-8 byte occurs twice, since each is a token of its own. */
export const MULTI_BYTE_TEXT = 'Café hello世界 smile🙂.';

/** SentencePiece's substitute for a space. */
export const SPACE_MARKER = '▁';

export function getBytePiece(byte: number): string {
  return `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`;
}

/**
 * Splits `text` into distinct token pieces: one for each ASCII word and one for
 * each byte of any other character. A repeated word is joined to the next.
 */
export function splitScript(text: string): string[] {
  const pieces: string[] = [];
  let pendingPiece = '';
  for (const [segment] of ` ${text}`.matchAll(/ ?[!-~]+|./gu)) {
    if (Buffer.byteLength(segment) > segment.length) {
      pieces.push(...Array.from(Buffer.from(segment), getBytePiece));
      continue;
    }
    pendingPiece += segment.replace(' ', SPACE_MARKER);
    if (!pieces.includes(pendingPiece)) {
      pieces.push(pendingPiece);
      pendingPiece = '';
    }
  }
  return pieces;
}
