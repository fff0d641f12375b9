/** Joins the details that are present into one line: "1995 · 2 h 19 min · PG". */
export function joinDetails(details: readonly (string | number | undefined)[]): string {
  return details.filter((detail) => detail !== undefined && detail !== '').join(' · ');
}
