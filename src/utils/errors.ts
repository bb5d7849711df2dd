const URL_PATTERN = /(https?:\/\/)(?:[^\s/?#]*@)?([^\s?#]*)(?:[?#]\S*)?/gi;

/** Removes the credentials, query and fragment of every URL in `text`. */
export function redactUrls(text: string): string {
  return text.replace(URL_PATTERN, '$1$2');
}

/** Returns the message of a thrown value, safe to show, store or export. */
export function getErrorMessage(error: unknown): string {
  return redactUrls(error instanceof Error ? error.message : String(error));
}

/** Returns the `code` of a native module's rejection. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : undefined;
}
