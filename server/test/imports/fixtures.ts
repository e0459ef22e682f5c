import Papa from "papaparse";

type Row = Record<string, string>;

/** Builds a file with one row per override of `defaults`, whose keys are the headings. */
function buildTable(defaults: Row, rows: Row[], delimiter = ",") {
  const records = rows.map((row) => ({ ...defaults, ...row }));
  return Papa.unparse(records, { delimiter, newline: "\n" }) + "\n";
}

export const CQC_ID = "CQC Location ID (for office use only)";

export function buildCqcTable(rows: Row[] = [{}], delimiter = ",") {
  const defaults = {
    Name: "Park Dental",
    "Also known as": "",
    Address: "12 Mill Row,Leeds",
    Postcode: "LS1 4AP",
    "Phone number": "1134960000",
    "Service's website (if available)": "",
    "Service types": "Dentist",
    [CQC_ID]: "",
    "CQC Provider ID (for office use only)": "1-900",
  };
  const rowsWithIds = rows.map((row, index) => ({ [CQC_ID]: `1-${101 + index}`, ...row }));
  return buildTable(defaults, rowsWithIds, delimiter);
}

/** Rows take the ids 1-101, 1-102 and so on, unless they set CQC_ID. */
export function buildCqcFile(rows?: Row[]) {
  return `CQC Locations data,,,,,,,,\n,,,,,,,,\n${buildCqcTable(rows)}`;
}

/** Returns CQC rows for `count` distinct practices. */
export function listCqcRows(count: number): Row[] {
  return Array.from({ length: count }, (_, index) => ({
    [CQC_ID]: `1-${101 + index}`,
    Name: `Smile${index} Dental`,
    Address: `${index + 1} Mill Row,Leeds`,
  }));
}

export function buildScotlandFile(rows: Row[] = [{}]) {
  const defaults = {
    Dental_Practice_Code: "42",
    address1: "THISTLE DENTAL CARE",
    address2: "8 ROWAN STREET",
    address3: "GLASGOW",
    pc7: "G1  1AA",
  };
  return buildTable(defaults, rows);
}

export function buildWalesFile(rows: Row[] = [{}]) {
  const defaults = {
    "Service name": "Deintyddfa Tŷ Gwyn",
    "Type of establishment": "Dental Practices",
    "Address line 1": "3 Heol Fawr",
    "Address line 2": "Cardiff",
    Postcode: "CF101AA",
    Telephone: "'029 2018 0000",
  };
  return buildTable(defaults, rows);
}

export function buildNorthernIrelandFile(rows: Row[] = [{}]) {
  const defaults = {
    ADDRESS1: "5 LINEN STREET",
    ADDRESS2: "",
    ADDRESS3: "BELFAST",
    ADDRESS4: "",
    POSTCODE: "BT1 1AA",
    TELEPHONE_NO: "02896496000",
    DENTISTTYPE: "GDS",
  };
  return buildTable(defaults, rows);
}

export function buildDentistsFile(rows: Row[] = [{}]) {
  const defaults = {
    OrganisationID: "7",
    OrganisationCode: "V000007",
    OrganisationType: "Dentists",
    OrganisationName: "Park Dental",
    Address1: "12 Mill Row",
    Address2: "",
    Address3: "",
    City: "Leeds",
    Postcode: "LS1 4AP",
    Phone: "0113 496 0000",
    Email: "park@example.com",
  };
  return buildTable(defaults, rows, "¬");
}

export function buildOpeningTimesFile(rows: Row[] = [{}]) {
  const defaults = {
    OrganisationId: "7",
    WeekDay: "Monday",
    Times: "09:00-17:00",
    IsOpen: "True",
    OpeningTimeType: "General",
    AdditonalOpeningDate: "",
  };
  return buildTable(defaults, rows, "¬");
}

export function buildAcceptanceFile(rows: Row[] = [{}]) {
  const defaults = {
    nhs_code: "V000007",
    name: "Park Dental",
    postcode: "LS1 4AP",
    status: "accepting",
    accepts_adults: "false",
    accepts_children: "true",
    last_confirmed: "2026-07-13",
  };
  return buildTable(defaults, rows);
}

export function buildOverridesFile(rows: Row[]) {
  return buildTable({ practice_id: "1-101" }, rows);
}

export function buildPostcodesFile(rows: Row[] = [{}]) {
  return buildTable(
    { pcd: "", pcds: "LS1 4AP", doterm: "", lat: "53.7955", long: "-1.5557" },
    rows,
  );
}

export function buildPlaceNamesFile(rows: Row[] = [{}]) {
  const defaults = {
    placeid: "",
    place23nm: "Thistlewick",
    descnm: "LOC",
    ctyltnm: "North Yorkshire",
    ctry23nm: "England",
    lad23nm: "North Yorkshire",
    lat: "54.2",
    long: "-2.1",
  };
  const rowsWithIds = rows.map((row, index) => ({ placeid: String(index + 1), ...row }));
  return Buffer.from(buildTable(defaults, rowsWithIds), "latin1");
}
