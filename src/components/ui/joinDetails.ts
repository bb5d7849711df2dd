const NO_BREAK_SPACE = '\u00A0';

/** Joins short details, such as "760 MB · Q4_0", so that a line breaks only between them. */
export function joinDetails(details: (string | false | null)[]): string {
  return details
    .flatMap(detail => (detail ? detail.replace(/ /g, NO_BREAK_SPACE) : []))
    .join(`${NO_BREAK_SPACE}· `);
}
