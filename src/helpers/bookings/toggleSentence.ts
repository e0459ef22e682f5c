/** Removes `sentence` from `note` when it is present, and appends it otherwise. */
export function toggleSentence(note: string, sentence: string): string {
  const parts = note.includes(sentence) ? note.split(sentence) : [note, sentence];
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(" ");
}
