export const home = {
  greeting: "Hello, {{name}}",
  allowance: {
    remaining_one: "1 free report left this month",
    remaining_other: "{{count}} reports left this month",
    duration: "Takes about 3 minutes",
    reset: "Your next free report is available from {{date}}",
  },
  start: { action: "Start report", offlineReason: "Connect to the internet to start a report." },
  blocked: {
    allowance: {
      title: "You've had this month's report",
      message: "Everyone gets one free report each month. You can start your next one on {{date}}.",
      urgentHelp: "In pain now? Urgent help",
      close: "Got it",
    },
    consent: {
      title: "We need your permission first",
      message:
        "To make a report, we need to use your answers and any photos. You can agree to this in your profile.",
      action: "Open profile",
    },
  },
  draft: {
    title: "Finish your report",
    steps: {
      questions: "{{answeredCount}} of {{questionCount}} questions answered",
      photos: "{{confirmedPhotoCount}} of {{photoCount}} photos taken",
      processing: "Everything is ready to send",
    },
    continue: "Continue report",
    discard: "Discard",
    discardTitle: "Discard this report?",
    discardMessage: "We'll delete what you've done so far. This doesn't use up your free report.",
    discardConfirm: "Discard report",
    discardCancel: "Keep it",
  },
  howItWorks: {
    title: "How it works",
    questions: {
      title: "Answer a few questions",
      description: "About your teeth, gums and habits",
    },
    photos: {
      title: "Take three photos",
      description: "Never shown to anyone, and deleted within 30 days",
    },
    report: { title: "Get your report", description: "A score, a tooth map and questions to ask" },
    clinic: { title: "Take it to any dentist", description: "We can help you find one nearby" },
  },
  reportsError: "We couldn't load your reports.",
  latestReport: "Latest report",
  tiles: {
    scoreChange: "Since {{month}}",
    change: { up: "+{{points}} points", down: "−{{points}} points", same: "About the same" },
    reports: "Reports made",
    requests: "Requests sent",
    unknown: "–",
  },
  urgentHelp: { title: "Urgent help", description: "Severe pain, swelling or an injury" },
} as const;
