import type { JSONColumnType, Selectable } from "kysely";
import type { Priority } from "../features/matches/schemas.ts";
import type { PracticeDetails } from "../features/practices/practiceDetails.ts";
import type { Nation, OpeningInterval, Treatment } from "../features/practices/schemas.ts";

export type PlaceSource = "bundled" | "ons";
export type NhsSource = "dentists" | "acceptance" | "serviceSearch";
export type Vocabulary = "places" | "practices";

export interface DirectoryTables {
  places: {
    id: string;
    source: PlaceSource;
    name: string;
    label: string;
    searchAreas: string;
    lat: number;
    lng: number;
  };
  placeNames: {
    searchName: string;
    placeId: string;
    minPrefixLength: number;
    prefixScore: number;
    exactScore: number;
  };
  postcodeCentroids: { code: string; town: string; lat: number; lng: number };
  postcodes: { code: string; lat: number; lng: number };
  bundledGazetteer: { checksum: string };
  spellingPatterns: { pattern: string; vocabulary: Vocabulary; word: string };
  registerEntries: {
    practiceId: string;
    nation: Nation;
    registerIds: string[];
    name: string;
    alternateNames: string[];
    addressLines: string[];
    postcode: string;
    registerUrl: string;
    websiteUrl: string | null;
    isOpen: boolean;
  };
  nhsRecords: {
    source: NhsSource;
    nhsCode: string;
    sourceDate: string;
    organisationId: string | null;
    name: string;
    addressLines: string[];
    postcode: string;
    details: JSONColumnType<PracticeDetails>;
  };
  nhsOpeningTimes: { organisationId: string; hours: JSONColumnType<OpeningInterval[]> };
  practiceOverrides: { practiceId: string; details: JSONColumnType<PracticeDetails> };
  datasetEditions: { dataset: string; keyCount: number; lastKeys: string[] };
  practices: {
    id: string;
    nation: Nation;
    name: string;
    addressLines: string[];
    town: string | null;
    postcode: string;
    registerUrl: string;
    websiteUrl: string | null;
    isOpen: boolean;
    lat: number;
    lng: number;
    isLocationApproximate: boolean;
    isReferralOnly: boolean;
    nhsAcceptingAdults: boolean | null;
    nhsAcceptingChildren: boolean | null;
    nhsAdultsConfirmedOn: string | null;
    nhsChildrenConfirmedOn: string | null;
    googleRating: number | null;
    ratingCount: number | null;
    bookingEmail: string | null;
    bookingEmailExpiresOn: string | null;
    treatments: string[];
    hours: JSONColumnType<OpeningInterval[]>;
    searchName: string;
    searchTerms: string;
  };
  matchCriteria: {
    reportId: string;
    placeId: string;
    label: string;
    lat: number;
    lng: number;
    confirmedAt: Date;
    priority: Priority;
    treatment: Treatment | null;
  };
}

export type PlaceNameRow = Selectable<DirectoryTables["placeNames"]>;
export type PostcodeCentroid = Selectable<DirectoryTables["postcodeCentroids"]>;
export type RegisterEntry = Selectable<DirectoryTables["registerEntries"]>;
export type NhsRecord = Selectable<DirectoryTables["nhsRecords"]>;
export type PracticeRow = Selectable<DirectoryTables["practices"]>;
