/** Returns all 32 hex digits as two lines of four groups, for comparison by eye. The last group is the ID suffix. */
export function formatInstallId(installId: string): string {
  const groups = installId.toUpperCase().match(/[\dA-F]{4}/g) ?? [];
  return `${groups.slice(0, 4).join(' ')}\n${groups.slice(4).join(' ')}`;
}
