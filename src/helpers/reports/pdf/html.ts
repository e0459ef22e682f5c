import escapeHtml from "escape-html";

export interface Markup {
  source: string;
}

type TemplateValue = Markup | string | number | false | null | undefined | TemplateValue[];

function serializeValue(value: TemplateValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (typeof value === "string" || typeof value === "number") return escapeHtml(String(value));
  return value ? value.source : "";
}

/** A template tag that escapes every interpolated value except another template's result. */
export function html(strings: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return { source: strings.map((text, index) => text + serializeValue(values[index])).join("") };
}

export function countVisibleCharacters({ source }: Markup): number {
  return source.replace(/<[^>]*>|\s/g, "").length;
}
