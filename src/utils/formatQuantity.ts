import {
  BYTES_PER_MEMORY_GB,
  BYTES_PER_MEMORY_MB,
  BYTES_PER_STORAGE_GB,
  BYTES_PER_STORAGE_MB,
} from '../constants/units';

/** Shown in place of a figure that was not measured. */
export const MISSING_VALUE = '–';

/** Formats 1234.5 as "1,234.5" in every locale, so that figures match the exports. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const [integerPart = '', fractionPart] = value
    .toFixed(fractionDigits)
    .split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart === undefined
    ? groupedPart
    : `${groupedPart}.${fractionPart}`;
}

/** Formats a count with its noun: "1 model", "3 models". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

function formatSize(megabytes: number, gigabytes: number): string {
  const [value, unit] =
    Math.round(megabytes) >= 1000 ? [gigabytes, 'GB'] : [megabytes, 'MB'];
  return `${formatNumber(value, value < 9.95 ? 1 : 0)} ${unit}`;
}

/** Formats a file or storage size in decimal units. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000
    ? `${kilobytes} kB`
    : formatSize(
        sizeBytes / BYTES_PER_STORAGE_MB,
        sizeBytes / BYTES_PER_STORAGE_GB,
      );
}

/** Formats an amount of RAM in binary units. */
export function formatMemorySize(sizeBytes: number): string {
  return formatSize(
    sizeBytes / BYTES_PER_MEMORY_MB,
    sizeBytes / BYTES_PER_MEMORY_GB,
  );
}

/** Formats an approximate duration: "42 s", "3 min", "1 h 5 min". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) {
    return `${seconds} s`;
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
