import { getBytePiece, SPACE_MARKER } from './scripts';

const CONTROL_PIECES = ['<unk>', '<s>', '</s>', '<|im_start|>', '<|im_end|>'];
const BYTE_PIECES = Array.from({ length: 256 }, (_, byte) =>
  getBytePiece(byte),
);
const ASCII_PIECES = Array.from({ length: 94 }, (_, index) =>
  String.fromCharCode(33 + index),
);
const LETTERS_BY_FREQUENCY = [...'etaoinshrdlcumwfgypbvkjxqz'];
const TOKEN_TYPE_IDS = { normal: 1, control: 3, byte: 6 };

export const BOS_TOKEN_ID = CONTROL_PIECES.indexOf('<s>');
export const EOS_TOKEN_ID = CONTROL_PIECES.indexOf('</s>');
/** Control and byte tokens have the ids below this one. */
export const FIRST_TEXT_TOKEN_ID = CONTROL_PIECES.length + BYTE_PIECES.length;

export function getTokenType(tokenId: number): number {
  if (tokenId < CONTROL_PIECES.length) {
    return TOKEN_TYPE_IDS.control;
  }
  return tokenId < FIRST_TEXT_TOKEN_ID
    ? TOKEN_TYPE_IDS.byte
    : TOKEN_TYPE_IDS.normal;
}

/** Returns `pieceCount` token pieces in id order, which include `scriptPieces`. */
export function buildVocabulary(
  scriptPieces: string[],
  pieceCount: number,
): string[] {
  // The tokenizer reaches a word only by merging through its prefixes.
  const prefixes = scriptPieces
    .filter(piece => !BYTE_PIECES.includes(piece))
    .flatMap(piece => [...piece].map((_, index) => piece.slice(0, index + 1)));
  const pieces = new Set([
    ...CONTROL_PIECES,
    ...BYTE_PIECES,
    SPACE_MARKER,
    ...ASCII_PIECES,
    ...prefixes,
  ]);

  // Letter sequences fill the rest, so that a prompt takes fewer tokens than characters.
  let sequences = [SPACE_MARKER, ...LETTERS_BY_FREQUENCY];
  while (pieces.size < pieceCount) {
    sequences = sequences.flatMap(sequence =>
      LETTERS_BY_FREQUENCY.map(letter => sequence + letter),
    );
    sequences.forEach(sequence => pieces.add(sequence));
  }
  return [...pieces].slice(0, pieceCount);
}
