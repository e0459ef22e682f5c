export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at each word that starts with a word of `searchText`, ignoring letter case. */
export function splitSearchMatches(text: string, searchText: string): TextSegment[] {
  // \w excludes every regular expression metacharacter.
  const searchWords = searchText.match(/\w{2,}/g);
  if (!searchWords) return [{ text, isMatch: false }];

  const alternatives = searchWords.sort((first, second) => second.length - first.length).join("|");
  return text
    .split(new RegExp(`\\b(${alternatives})`, "i"))
    .map((segment, index) => ({ text: segment, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text !== "");
}
