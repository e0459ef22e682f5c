const AREA_BY_ABBREVIATION = new Map(
  Object.entries({
    beds: "bedfordshire",
    bucks: "buckinghamshire",
    cambs: "cambridgeshire",
    glos: "gloucestershire",
    gtr: "greater",
    hants: "hampshire",
    herts: "hertfordshire",
    iow: "isle of wight",
    lancs: "lancashire",
    leics: "leicestershire",
    lincs: "lincolnshire",
    middx: "middlesex",
    ni: "northern ireland",
    northants: "northamptonshire",
    notts: "nottinghamshire",
    oxon: "oxfordshire",
    salop: "shropshire",
    staffs: "staffordshire",
    warks: "warwickshire",
    worcs: "worcestershire",
  }),
);

/** Expands postal abbreviations ("Herts"), and omits "Co." or "County" before a county's name. */
export function normalizeAreaWords(words: string[]): string[] {
  return words
    .filter((word, index) => !["co", "county"].includes(word) || index === words.length - 1)
    .map((word) => AREA_BY_ABBREVIATION.get(word) ?? word);
}
