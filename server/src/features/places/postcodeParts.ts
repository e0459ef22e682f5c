/** Returns "LS1" for "LS1 4AP", "LS1 4" and "LS1". */
export function getDistrict(code: string): string {
  return code.replace(/ .*/, "");
}

/** Returns "LS1 4" for "LS1 4AP" and "LS1 4". A district is returned unchanged. */
export function getSector(code: string): string {
  return code.replace(/( \d).*/, "$1");
}
