/** Joins the parts of a subtitle, skipping those that are absent or empty. */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
