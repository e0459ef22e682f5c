import type { Nation } from "../../practices/schemas.ts";

/** Each register's public page. Only the CQC also has a page for each practice. */
export const REGISTER_URL_BY_NATION: Record<Nation, string> = {
  england: "https://www.cqc.org.uk",
  scotland: "https://www.opendata.nhs.scot/dataset/dental-practices-and-patient-registrations",
  wales: "https://www.hiw.org.uk/service-directory",
  northern_ireland: "https://bso.hscni.net",
};
