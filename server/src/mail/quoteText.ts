/** Prefixes each line with "> ", so that a user's text cannot pass for the template's own. */
export function quoteText(text: string): string {
  return text
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => `> ${line}`)
    .join("\n");
}
