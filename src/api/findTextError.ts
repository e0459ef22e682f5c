interface TextSchema {
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  format?: "email";
}

export type TextError = "tooShort" | "tooLong" | "invalid";

const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;

/** Checks `text`, trimmed as the server trims it, against a string's generated JSON Schema. */
export function findTextError(text: string, schema: TextSchema): TextError | undefined {
  const { minLength = 0, maxLength = Infinity, pattern = "", format } = schema;
  const trimmedText = text.trim();
  if (trimmedText.length < minLength) return "tooShort";
  if (trimmedText.length > maxLength) return "tooLong";
  if (format === "email" && !EMAIL_PATTERN.test(trimmedText)) return "invalid";
  return new RegExp(pattern).test(trimmedText) ? undefined : "invalid";
}
