import { BYTES_PER_STORAGE_MB } from '../../constants/units';

/** A hub returns up to 1,000 entries a page. */
export const MAX_LISTING_PAGE_COUNT = 20;
export const MAX_LISTING_BYTES = 10 * BYTES_PER_STORAGE_MB;
export const LISTING_PAGE_TIMEOUT_MS = 20_000;
