/** Joins the `parts` that are present into one screen reader label. */
export function joinLabel(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
