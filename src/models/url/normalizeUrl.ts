import { formatNumber } from '../../utils/formatQuantity';
import { isLocalHost } from './isLocalHost';

export const MAX_URL_LENGTH = 8192;

const WRAPPER_PATTERN = /^[\s"'`<>“”„‘’«»]+|[\s"'`<>“”‘’«»]+$/g;
/** Chat apps and PDF viewers add zero-width and direction marks to copied text. */
const INVISIBLE_PATTERN =
  /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const SENTENCE_END_PATTERN = /(\.gguf)[.,;]+$/i;
/** A colon before a digit starts a port, as in "localhost:8000". */
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:(?!\d)/i;
const SECOND_URL_PATTERN = /\shttps?:\/\//i;
const TRAILING_SLASH_PATTERN = /^([^?]*[^/?])\/+(?=\?|$)/;
const UNESCAPED_PERCENT_PATTERN = /%(?![\da-f]{2})/gi;

export interface RefusedUrl {
  status: 'refused';
  /** User-facing. */
  message: string;
}

export function refuseUrl(message: string): RefusedUrl {
  return { status: 'refused', message };
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** A local host defaults to HTTP, because a development server rarely has a certificate. */
function parseWithoutScheme(text: string): URL | null {
  const url = text.startsWith('/') ? null : parseUrl(`https://${text}`);
  if (url && isLocalHost(url.hostname)) {
    return parseUrl(`http://${text}`);
  }
  // Without a dot the first segment is an owner or a word, not a host.
  return url && /[.:]/.test(url.hostname) ? url : null;
}

/** Converts typed or pasted text to a URL that the app may request, without a fragment or a trailing slash. */
export function normalizeUrl(
  input: string,
): { status: 'valid'; url: URL } | RefusedUrl {
  if (input.length > MAX_URL_LENGTH) {
    return refuseUrl(
      `A link can have up to ${formatNumber(MAX_URL_LENGTH)} characters.`,
    );
  }
  const text = input
    .replace(INVISIBLE_PATTERN, '')
    .replace(WRAPPER_PATTERN, '')
    .replace(SENTENCE_END_PATTERN, '$1');
  if (text === '') {
    return refuseUrl('Paste a link first.');
  }
  if (SECOND_URL_PATTERN.test(text)) {
    return refuseUrl('Paste one link at a time, without other text.');
  }
  const escapedText = text
    .replace(/#.*/s, '')
    .replace(TRAILING_SLASH_PATTERN, '$1')
    .replace(UNESCAPED_PERCENT_PATTERN, '%25');
  const url = SCHEME_PATTERN.test(escapedText)
    ? parseUrl(escapedText)
    : parseWithoutScheme(escapedText);
  if (!url) {
    return refuseUrl(
      'This is not a complete link. Paste the whole address, with its host name.',
    );
  }
  if (url.protocol !== 'https:' && url.protocol !== 'http:') {
    return refuseUrl(
      'Only https and http links work. For a file on this device, use Import.',
    );
  }
  if (url.protocol === 'http:' && !isLocalHost(url.hostname)) {
    return refuseUrl(
      'Use an https link. Plain http works only for localhost, private network addresses and .local names.',
    );
  }
  return { status: 'valid', url };
}
