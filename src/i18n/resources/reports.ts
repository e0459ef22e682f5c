export const reports = {
  title: "{{date}} report",
  untitled: "Report",
  notFound: {
    title: "We can't find that report",
    message: "It may belong to another account.",
    action: "See your reports",
  },
  score: { outOf: "out of 100", label: "Score: {{score}} out of 100" },
  change: {
    up: "Up {{points}} since {{month}}",
    down: "Down {{points}} since {{month}}",
    same: "About the same as {{month}}",
  },
  summary: {
    today: {
      headline: "This needs care today",
      advice: "Something you told us shouldn't wait. Contact a dentist now.",
    },
    within_week: {
      headline: "Book a visit soon",
      advice: "Something you told us is best looked at in the next few days.",
    },
    within_month: {
      headline: "Worth booking a visit",
      advice: "Show this report to a dentist in the next few weeks.",
    },
    routine: {
      headline: "Keep up your check-ups",
      advice: "Take this report to your next one. Go sooner if anything hurts or changes.",
    },
    nothingSpotted: {
      headline: "No marks spotted",
      advice: "Photos can miss things, so keep going to your regular check-ups.",
    },
  },
  timeframe: {
    title: "When to see a dentist",
    today: "Today",
    within_week: "Within a week",
    within_month: "Within a month",
    routine: "At your next check-up",
  },
  urgent: {
    title: "Get help today",
    message:
      "Your answers mention severe pain, swelling, bleeding or an injury. Don't wait for a clinic to reply by email.",
    action: "Urgent help",
  },
  olderReport: { title: "This is an older report.", message: "See your latest." },
  disclaimer: {
    title: "Guidance, not a diagnosis.",
    photo:
      "This comes from photos and answers, not an examination. It can't see between teeth, under fillings or inside a tooth as an X-ray can, and it never replaces a dentist.",
    answersOnly:
      "This comes from answers, not an examination. It can't see between teeth, under fillings or inside a tooth as an X-ray can, and it never replaces a dentist.",
  },
  answersOnly: "Answers only",
  unreadablePhotos:
    "We couldn't see any teeth clearly in your photos, so your score comes from your answers alone.",
  map: {
    title: "Your tooth map",
    description: {
      photos: "Tap a tooth to read its note.",
      answersOnly:
        "We haven't seen your teeth, so the map only marks any places where you said it hurts.",
      unreadablePhotos: "Dashed outlines are teeth that we couldn't see.",
    },
    label: "Tooth map: {{summary}}. A list of all the teeth follows.",
    directions: { upper: "Upper", lower: "Lower", right: "Your right", left: "Your left" },
    openList: "See all 32 teeth as a list",
    moreFlagged: "Including {{count}} more with a mark",
    listTitle: "All 32 teeth",
  },
  tooth: {
    quadrants: {
      upper: { right: "Upper right", left: "Upper left" },
      lower: { right: "Lower right", left: "Lower left" },
    },
    positions: {
      position1: "central incisor",
      position2: "lateral incisor",
      position3: "canine",
      position4: "first premolar",
      position5: "second premolar",
      position6: "first molar",
      position7: "second molar",
      position8: "wisdom tooth",
    },
    name: "{{quadrant}} {{position}}",
    number: "Tooth {{fdi}}",
    ukNotation: "Your dentist may call it {{notation}}",
    rowDescription: "Tooth {{fdi}} · {{status}}",
    previous: "Previous",
    next: "Next",
  },
  status: {
    concern: "Worth getting checked",
    watch: "One to watch",
    painArea: "Where you said it hurts",
    nothingSpotted: "Nothing spotted",
    notAssessed: "Not seen",
  },
  statusCount: {
    concern: "{{count}} to get checked",
    watch: "{{count}} to watch",
    painArea: "{{count}} where it hurts",
    nothingSpotted: "{{count}} nothing spotted",
    notAssessed: "{{count}} not seen",
  },
  findingsTitle: "What we noticed",
  questionsTitle: "Ask your dentist",
  answersTitle: "Your answers",
  share: {
    action: "Share",
    label: "Share as a PDF",
    failure: "We couldn't make the PDF. Please try again.",
  },
  findClinic: "Find a clinic",
  list: {
    title: "Reports",
    emptyTitle: "No reports yet",
    emptyMessage: "Your first one takes about 3 minutes. Every report you make is kept here.",
    emptyOfflineMessage: "Connect to the internet to start one.",
  },
  chart: {
    title: "Your score over time",
    label: "Chart of your scores: {{scores}}",
    pending: "After your next report, you'll see a chart of your score over time here.",
    score: "{{score}} on {{date}}",
    gapNote: "Scores made in different ways can't be compared, so the line has a gap.",
  },
  pdf: {
    title: "Toothnote report {{date}}",
    subtitle: "A report to take to any dentist",
    dateOfBirth: "Born {{date}}.",
    source: {
      photos: "Made on {{date}} from photos and answers.",
      answersOnly: "Made on {{date}} from answers only.",
      unreadablePhotos: "Made on {{date}} from answers only, as the photos couldn't be read.",
    },
    urgentMessage:
      "These answers mention severe pain, swelling, bleeding or an injury. Contact a dentist today, or open Urgent help in Toothnote.",
    teethTitle: "Tooth notes",
    mapTitle: "Tooth map, in FDI and UK notation",
    directions: {
      upper: "Upper",
      lower: "Lower",
      right: "Patient's right",
      left: "Patient's left",
    },
    footer: "The score is a guide and is not clinically validated. No photos are included.",
  },
} as const;
