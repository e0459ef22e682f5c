/** Returns the first code point of the first and last words, in upper case. */
export function getInitials(displayName: string): string {
  const [firstWord = "", ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? ""]
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}
