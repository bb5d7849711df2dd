import { z } from 'zod';
import type { NumberRange } from '../constants/limits';
import { formatNumber } from './formatQuantity';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([,.'’ ]\d{3})+$/;

/** Number pads type these digits in Arabic, Persian, Devanagari and Bengali locales. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯';
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

function convertToAscii(text: string): string {
  // NFKC maps full-width digits and no-break spaces to ASCII.
  return Array.from(text.normalize('NFKC').trim(), character => {
    const index = LOCAL_DIGITS.indexOf(character);
    return index < 0 ? character : index % 10;
  })
    .join('')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}

/**
 * Parses typed text, or returns null. In an integer field "2,048" and "2.048"
 * can only be grouped digits; in a decimal field the comma is a decimal comma.
 */
function parseNumberInput(
  text: string,
  kind: 'integer' | 'decimal',
): number | null {
  const cleanText = convertToAscii(text);
  if (kind === 'integer' && GROUPED_INTEGER_PATTERN.test(cleanText)) {
    return Number(cleanText.replace(/\D/g, ''));
  }
  if (!DECIMAL_PATTERN.test(cleanText)) {
    return null;
  }
  const value = Number(cleanText.replace(',', '.'));
  return kind === 'decimal' || Number.isInteger(value) ? value : null;
}

function describeNumberRange(
  range: NumberRange,
  kind: 'integer' | 'decimal',
): string {
  const formatLimit = (limit: number) =>
    Number.isInteger(limit) ? formatNumber(limit) : String(limit);
  return `${kind === 'integer' ? 'a whole number' : 'a number'} from ${formatLimit(range.min)} to ${formatLimit(range.max)}`;
}

/** Returns a schema from typed text to a number. An invalid value's message states the range. */
export function createNumberInputSchema(
  range: NumberRange,
  kind: 'integer' | 'decimal',
) {
  const error = `Enter ${describeNumberRange(range, kind)}.`;
  // "1,200" is 1.2 or 1200, unless the range rules out the larger reading.
  const isAmbiguous = (text: string) =>
    kind === 'decimal' &&
    AMBIGUOUS_COMMA_PATTERN.test(convertToAscii(text)) &&
    Number(convertToAscii(text).replace(',', '')) <= range.max;
  return z
    .string()
    .refine(text => !isAmbiguous(text), {
      error:
        'The comma could mark thousands or decimals. Leave it out, or use a point.',
    })
    .transform(text => parseNumberInput(text, kind))
    .pipe(
      z.number({ error }).min(range.min, { error }).max(range.max, { error }),
    );
}

/** As `createNumberInputSchema`, but blank text gives null. */
export function createOptionalNumberInputSchema(
  range: NumberRange,
  kind: 'integer' | 'decimal',
) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(createNumberInputSchema(range, kind).nullable());
}
