import type { Nation } from "../../practices/schemas.ts";
import type { TableFormat } from "../files/findHeader.ts";
import { REGISTER_URL_BY_NATION } from "./registerUrls.ts";

/** One row of a register, before its text is cleaned. */
export interface RegisterRow {
  /** Absent when the register has no ids. */
  registerId?: string;
  /** Absent when the register gives any name as the first line of the address. */
  name?: string;
  alternateName?: string;
  addressFields: string[];
  postcode: string;
  registerUrl?: string;
  website?: string;
  skipReason?: string;
}

export interface RegisterFormat<Column extends string = string> extends TableFormat<Column> {
  nation: Nation;
  /** Starts the id of a practice that has no register id. */
  idPrefix: string;
  mapRow(cells: Record<Column, string>): RegisterRow;
}

export const NOT_A_DENTIST = "not a dentist";
export const IN_A_PRISON = "prison or secure unit";

/** Infers the column names. No format reads a phone column. */
function defineRegister<Column extends string>(format: RegisterFormat<Column>): RegisterFormat {
  return format;
}

export const CQC_FORMAT = defineRegister({
  description: "the CQC care directory",
  nation: "england",
  idPrefix: "cqc",
  columns: {
    id: ["CQC Location ID (for office use only)", "CQC Location (for office use only)"],
    name: ["Name"],
    alternateName: ["Also known as"],
    address: ["Address"],
    postcode: ["Postcode"],
    website: ["Service's website (if available)"],
    serviceTypes: ["Service types"],
  },
  optionalColumns: ["alternateName", "website"],
  mapRow: ({ id, name, alternateName, address, postcode, website, serviceTypes }) => ({
    registerId: id.toUpperCase(),
    name,
    alternateName,
    addressFields: [address],
    postcode,
    website,
    registerUrl: `${REGISTER_URL_BY_NATION.england}/location/${id.toUpperCase()}`,
    skipReason: getCqcSkipReason(serviceTypes.toLowerCase().split(/ ?\| ?/)),
  }),
});

export const SCOTLAND_FORMAT = defineRegister({
  description: "Public Health Scotland's list of dental practices",
  nation: "scotland",
  idPrefix: "phs",
  columns: {
    id: ["Dental_Practice_Code"],
    address1: ["address1"],
    address2: ["address2"],
    address3: ["address3"],
    postcode: ["pc7", "postcode"],
  },
  mapRow: ({ id, address1, address2, address3, postcode }) => ({
    registerId: id && `phs-${id}`,
    addressFields: [address1, address2, address3],
    postcode,
  }),
});

export const WALES_FORMAT = defineRegister({
  description: "Healthcare Inspectorate Wales's service directory",
  nation: "wales",
  idPrefix: "hiw",
  columns: {
    name: ["Service name"],
    type: ["Type of establishment"],
    address1: ["Address line 1"],
    address2: ["Address line 2"],
    postcode: ["Postcode"],
  },
  mapRow: ({ name, type, address1, address2, postcode }) => ({
    name,
    addressFields: [address1, address2],
    postcode,
    skipReason: /\bdental practices?\b/i.test(type) ? undefined : NOT_A_DENTIST,
  }),
});

export const NORTHERN_IRELAND_FORMAT = defineRegister({
  description: "the Business Services Organisation's dental surgery list",
  nation: "northern_ireland",
  idPrefix: "bso",
  columns: {
    address1: ["ADDRESS1", "ADDRESS"],
    address2: ["ADDRESS2"],
    address3: ["ADDRESS3"],
    address4: ["ADDRESS4"],
    postcode: ["POSTCODE"],
    // Required only to tell this file from other address lists.
    dentistType: ["DENTISTTYPE"],
  },
  optionalColumns: ["address2", "address3", "address4"],
  mapRow: ({ address1, address2, address3, address4, postcode }) => ({
    addressFields: [address1, address2, address3, address4],
    postcode,
  }),
});

function getCqcSkipReason(serviceTypes: string[]): string | undefined {
  if (!serviceTypes.includes("dentist")) return NOT_A_DENTIST;
  return serviceTypes.includes("prison healthcare") ? IN_A_PRISON : undefined;
}
