/** Splits "Leeds, West Yorkshire" into its name and area. `area` is empty when there is none. */
export function splitPlaceLabel(label: string): { name: string; area: string } {
  const [name = label, ...areaNames] = label.split(", ");
  return { name, area: areaNames.join(", ") };
}
