const listFormat = new Intl.ListFormat("en-GB");

/** Joins `items` as "a, b and c". */
export function formatList(items: string[]): string {
  return listFormat.format(items);
}
