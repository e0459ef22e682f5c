const TITLE_PATTERN = /^(?:mr|mrs|ms|miss|mx|dr|prof|rev)\.?$/i;

/** Returns the first name. A title with only a surname, such as "Mrs Patel", stays whole. */
export function getGreetingName(displayName: string): string {
  const words = displayName.trim().split(/\s+/);
  const [firstName, ...otherNames] = words.filter((word) => !TITLE_PATTERN.test(word));
  return firstName && otherNames.length > 0 ? firstName : words.join(" ");
}
