import type {
  Account,
  BookingRequest,
  Practice,
  ReadyReport,
  ToothEntry,
  UnfinishedReport,
} from "@/api/generated";

const REPORT_BASE = {
  id: "00000000-0000-4000-8000-0000000000b1",
  questionnaireId: "00000000-0000-4000-8000-0000000000c1",
  mode: "photo",
  createdAt: "2026-12-06T10:00:00.000Z",
} as const;

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: "00000000-0000-4000-8000-0000000000a1",
    authProvider: "google",
    email: "sam@example.com",
    displayName: "Sam Taylor",
    dateOfBirth: "1990-05-11",
    hasHealthDataConsent: true,
    isProfileComplete: true,
    isMinor: false,
    allowance: { remainingCount: 1, resetDate: "2027-02-01" },
    createdAt: "2026-10-01T09:00:00.000Z",
    ...overrides,
  };
}

/** Builds 32 assessed teeth at level "none", with `overrides` keyed by FDI number. */
export function buildToothMap(overrides: Record<number, Partial<ToothEntry>> = {}): ToothEntry[] {
  return [10, 20, 30, 40].flatMap((quadrantBase) =>
    Array.from({ length: 8 }, (_, index): ToothEntry => {
      const fdi = quadrantBase + index + 1;
      return {
        fdi,
        level: "none",
        isAssessed: true,
        note: "Nothing stood out in your photos.",
        ...overrides[fdi],
      };
    }),
  );
}

export function buildReport(overrides: Partial<ReadyReport> = {}): ReadyReport {
  return {
    ...REPORT_BASE,
    status: "ready",
    score: 78,
    toothMap: buildToothMap({
      16: { level: "watch", note: "A small dark mark to keep an eye on." },
      36: { level: "concern", note: "A dark patch worth showing a dentist." },
    }),
    findings: ["Your photos show dark marks on two back teeth."],
    questionsToAsk: ["Could you look at the dark patch on my lower left first molar?"],
    isUrgent: false,
    visitTimeframe: "within_month",
    answers: [
      {
        questionId: "pain",
        value: ["mild"],
        title: "Have you had any toothache lately?",
        labels: ["Mild"],
      },
    ],
    periodMonth: "2026-12",
    readyAt: "2026-12-06T10:00:02.000Z",
    ...overrides,
  };
}

export function buildUnfinishedReport(overrides: Partial<UnfinishedReport> = {}): UnfinishedReport {
  return { ...REPORT_BASE, status: "draft", uploadedSlots: [], failure: null, ...overrides };
}

export function buildPractice(overrides: Partial<Practice> = {}): Practice {
  return {
    id: "1-101",
    name: "Park Dental",
    addressLines: ["12 Park Square", "Leeds"],
    town: "Leeds",
    postcode: "LS1 4AP",
    nation: "england",
    lat: 53.797,
    lng: -1.547,
    isLocationApproximate: false,
    hours: [1, 2, 3, 4, 5].map((day) => ({ day, open: "08:30", close: "17:30" })),
    treatments: ["Check-ups", "Hygienist", "Fillings"],
    nhsAccepting: true,
    nhsConfirmedOn: "2026-08-22",
    googleRating: 4.6,
    ratingCount: 212,
    acceptsRequests: true,
    isListed: true,
    registerUrl: "https://www.cqc.org.uk/location/1-101",
    websiteUrl: null,
    ...overrides,
  };
}

export function buildBookingRequest(overrides: Partial<BookingRequest> = {}): BookingRequest {
  return {
    id: "00000000-0000-4000-8000-0000000000d1",
    practiceId: "1-101",
    practiceName: "Park Dental",
    reportId: null,
    note: "Mornings are best.",
    includeSummary: false,
    status: "sent",
    createdAt: "2026-12-07T12:15:00.000Z",
    sentAt: "2026-12-07T12:15:01.000Z",
    nextRequestAt: "2026-12-08T12:15:00.000Z",
    ...overrides,
  };
}
