// Binary multiples, so that the attachment limit of 15 × 1,048,576 bytes reads as "15 MB".
const BYTES_PER_KILOBYTE = 1024;
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];

export interface NumberFormatters {
  /** "2,418" in English and "2.418" in Turkish. */
  formatCount: (count: number) => string;
  /** For a `fraction` of 0.64: "64%" in English and "%64" in Turkish. */
  formatPercent: (fraction: number) => string;
  /** "512 B", "8.4 MB", "184 MB". */
  formatSize: (sizeBytes: number) => string;
  /** "0:07", "10:00". */
  formatDuration: (durationMs: number) => string;
}

export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function createNumberFormatters(language: string): NumberFormatters {
  const decimalFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });

  function formatSize(sizeBytes: number): string {
    let value = sizeBytes;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
      value /= BYTES_PER_KILOBYTE;
      unitIndex += 1;
    }
    return `${decimalFormat.format(value < 100 ? value : Math.round(value))}\u00A0${SIZE_UNITS[unitIndex]}`;
  }

  return {
    formatCount: (count) => decimalFormat.format(count),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatSize,
    formatDuration,
  };
}
