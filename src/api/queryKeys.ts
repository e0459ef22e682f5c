export const queryKeys = {
  account: ["account"],
  questions: ["questions"],
  reports: ["reports"],
  bookings: ["bookings"],
  cameraPermission: ["cameraPermission"],
  places: (searchText: string) => ["places", searchText] as const,
  matches: (reportId: string) => ["matches", reportId] as const,
  practiceSearch: (name: string) => ["practiceSearch", name] as const,
  practice: (practiceId: string) => ["practice", practiceId] as const,
  bookingPreview: (request: object) => ["bookingPreview", request] as const,
} as const;

/** The queries that are written to the device and open offline. */
export const PERSISTED_QUERY_KEYS = [
  queryKeys.account,
  queryKeys.questions,
  queryKeys.reports,
  queryKeys.bookings,
];
