import { snakeCase } from "es-toolkit";
import type { PracticeDetails } from "../../practices/practiceDetails.ts";
import type { OpeningInterval } from "../../practices/schemas.ts";
import type { TableFormat } from "../files/findHeader.ts";
import { parseDateColumn } from "../files/parseDates.ts";
import { parseBoolean } from "../files/parseFields.ts";
import { readAllRows } from "../files/readTable.ts";
import { mergeIntervals, parseDay, parseInterval } from "../openingHours.ts";
import { buildAcceptance, type DatedInput, type NhsRow } from "./nhsSource.ts";

export const DENTISTS_FORMAT = {
  description: "the NHS website's dentists file",
  columns: {
    organisationId: ["OrganisationID"],
    nhsCode: ["OrganisationCode"],
    name: ["OrganisationName"],
    address1: ["Address1"],
    address2: ["Address2"],
    address3: ["Address3"],
    city: ["City"],
    postcode: ["Postcode"],
    email: ["Email"],
    type: ["OrganisationType"],
  },
} satisfies TableFormat;

export const OPENING_TIMES_FORMAT = {
  description: "its opening-times file",
  columns: {
    organisationId: ["OrganisationId"],
    day: ["WeekDay"],
    times: ["Times"],
    isOpen: ["IsOpen"],
    type: ["OpeningTimeType"],
  },
} satisfies TableFormat;

export const ACCEPTANCE_FORMAT = {
  description: "its acceptance file",
  columns: {
    nhsCode: ["nhs_code"],
    name: ["name"],
    postcode: ["postcode"],
    status: ["status"],
    acceptsAdults: ["accepts_adults"],
    acceptsChildren: ["accepts_children"],
    confirmedOn: ["last_confirmed"],
  },
} satisfies TableFormat;

export async function readDentists({ paths, log }: DatedInput): Promise<NhsRow[]> {
  return (await readAllRows(paths, DENTISTS_FORMAT, log)).flatMap(({ position, cells }) => {
    // The website's files of pharmacies and GP surgeries have the same columns.
    if (!/^dent/i.test(cells.type)) {
      log.skipRow("not a dentist");
      return [];
    }
    const addressFields = [cells.address1, cells.address2, cells.address3, cells.city];
    return { ...cells, source: "dentists", position, addressFields, details: {} };
  });
}

export async function readOpeningTimes({
  paths,
  log,
}: DatedInput): Promise<{ organisationId: string; hours: OpeningInterval[] }[]> {
  const intervalsById = new Map<string, OpeningInterval[]>();
  for (const { position, cells } of await readAllRows(paths, OPENING_TIMES_FORMAT, log)) {
    const { organisationId, day, times } = cells;
    const [open = "", close = ""] = times.split(/\p{Dash}/u);
    const interval = parseInterval(parseDay(day), open, close);
    if (cells.type.toLowerCase() !== "general" || parseBoolean(cells.isOpen) === false) {
      log.skipRow("not a weekly opening time");
    } else if (!interval) {
      log.skipRow("invalid day or times", `${position}: "${day} ${times}"`);
    } else {
      intervalsById.set(organisationId, [...(intervalsById.get(organisationId) ?? []), interval]);
    }
  }
  return [...intervalsById].map(([organisationId, intervals]) => ({
    organisationId,
    hours: mergeIntervals(intervals),
  }));
}

export async function readAcceptance({ paths, log, sourceDate }: DatedInput): Promise<NhsRow[]> {
  const rows = await readAllRows(paths, ACCEPTANCE_FORMAT, log);
  const dateTexts = rows.map(({ cells }) => cells.confirmedOn);
  const dateByText = parseDateColumn("last_confirmed", dateTexts);

  return rows.flatMap(({ position, cells }) => {
    const details = parseStatus(cells, dateByText.get(cells.confirmedOn) ?? sourceDate);
    if (details) return { ...cells, source: "acceptance", position, addressFields: [], details };
    log.skipRow("unknown status", `${position}: "${cells.status}"`);
    return [];
  });
}

function parseStatus(
  cells: Record<"status" | "acceptsAdults" | "acceptsChildren", string>,
  confirmedOn: string,
): PracticeDetails | undefined {
  const notAccepting = { isAccepting: false, confirmedOn };
  switch (snakeCase(cells.status)) {
    case "accepting":
      return {
        isReferralOnly: false,
        nhsAdults: buildAcceptance(parseBoolean(cells.acceptsAdults), confirmedOn),
        nhsChildren: buildAcceptance(parseBoolean(cells.acceptsChildren), confirmedOn),
      };
    case "not_accepting":
      return { isReferralOnly: false, nhsAdults: notAccepting, nhsChildren: notAccepting };
    case "referral_only":
      return { isReferralOnly: true, nhsAdults: null, nhsChildren: null };
    case "not_confirmed":
      return {};
    default:
      return undefined;
  }
}
