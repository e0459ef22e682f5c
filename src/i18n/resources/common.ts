export const common = {
  appName: "Toothnote",
  actions: {
    back: "Back",
    cancel: "Cancel",
    clearSearch: "Clear search",
    continue: "Continue",
    dismiss: "Dismiss",
    done: "Done",
    retry: "Retry",
  },
  states: { loading: "Loading", errorTitle: "We couldn't load this" },
  offline: {
    bannerTitle: "You're offline.",
    bannerMessage: "Saved reports still open.",
    title: "No connection",
    message: "This will load as soon as you're back online.",
  },
  links: { openFailed: "We couldn't open that link on this phone." },
  dates: {
    todayAt: "Today at {{time}}",
    yesterdayAt: "Yesterday at {{time}}",
    dateAt: "{{date}} at {{time}}",
  },
  tabs: {
    home: "Home",
    reports: "Reports",
    clinics: "Clinics",
    bookings: "Bookings",
    more: "More",
  },
  unsavedChanges: {
    title: "Leave this screen?",
    message: "What you've typed here will be lost.",
    confirm: "Leave",
    cancel: "Keep editing",
  },
  notFound: {
    title: "We can't find that page",
    message: "The link may be old or mistyped.",
    action: "Go to the start",
  },
  crash: {
    title: "Something went wrong",
    message: "Toothnote ran into a problem. Your reports and answers are safe.",
  },
} as const;
