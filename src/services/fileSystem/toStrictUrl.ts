const AUTHORITY_PATTERN = /^\w+:\/\/[^/?]*/;
/** `URL` leaves these unescaped in a path or a query, and RFC 3986 forbids them there. */
const FORBIDDEN_CHARACTER_PATTERN = /[[\\\]^`{|}]/g;

/**
 * Escapes what iOS's URL parser rejects. Given such a character, iOS 16 fails
 * the request, and later versions escape the URL's percent signs a second time.
 */
export function toStrictUrl(url: string): string {
  const [authority = ''] = AUTHORITY_PATTERN.exec(url) ?? [];
  const pathAndQuery = url
    .slice(authority.length)
    .replace(FORBIDDEN_CHARACTER_PATTERN, encodeURIComponent);
  return authority + pathAndQuery;
}
