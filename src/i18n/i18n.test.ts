import { i18n } from "./i18n";

const PHONE_NUMBER_PATTERN = /\b(?:111|112|999)\b|(?:\+44|\b0)(?:[ ()-]*\d){9,10}/g;

it("has no phone number but 111, and that only in Urgent help", () => {
  const occurrences = Object.entries(i18n.getDataByLanguage("en")).flatMap(([namespace, texts]) =>
    (JSON.stringify(texts).match(PHONE_NUMBER_PATTERN) ?? []).map(
      (number) => `${namespace}: ${number}`,
    ),
  );

  expect(new Set(occurrences)).toEqual(new Set(["urgentHelp: 111"]));
});
