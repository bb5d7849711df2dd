export interface LibraryLicense {
  name: string;
  /** null for a native library, whose version the platform build selects. */
  version: string | null;
  /** An SPDX expression. */
  license: string;
  /** Indexes into `LicenseCatalog.paragraphs`. */
  paragraphIndexes: number[];
}

/** The format of licenses.json. A paragraph that several licenses share is stored once. */
export interface LicenseCatalog {
  libraries: LibraryLicense[];
  paragraphs: string[];
}

export function getLicenseText(
  catalog: LicenseCatalog,
  library: LibraryLicense,
): string {
  return library.paragraphIndexes
    .map(index => catalog.paragraphs[index])
    .join('\n\n');
}
