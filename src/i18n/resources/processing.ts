export const processing = {
  title: "Making your report",
  description: "This usually takes a few seconds.",
  privacy: {
    photo: "Your photos are never shown to anyone.",
    answersOnly: "You choose who sees your report.",
  },
  stages: {
    savingAnswers: "Saving your answers",
    answersSaved: "Answers saved",
    photos: {
      pending: "Sending your photos",
      active: "Sending photo {{number}} of {{total}}",
      done: "{{total}} of {{total}} photos sent",
    },
    analysis: { photo: "Looking at each tooth", answersOnly: "Writing your report" },
  },
  allowanceIntact: "Your free report isn't used up",
  actions: {
    retry: "Retry",
    finishLater: "Finish later",
    reviewAnswers: "Check my answers",
    openProfile: "Open my profile",
    openReports: "See my reports",
    discard: "Discard this report",
  },
  failures: {
    offline: {
      title: "Waiting for a connection",
      message: "Everything is saved on your phone. We'll carry on as soon as you're back online.",
    },
    network: {
      title: "We couldn't reach Toothnote",
      message: "Everything is saved on your phone. Check your connection and try again.",
    },
    timeout: {
      title: "This is taking too long",
      message: "Everything is saved. Try again now, or come back to it later.",
    },
    server: {
      title: "We couldn't make your report",
      message: "Something went wrong on our side. Everything is saved, so please try again.",
    },
    rateLimit: {
      title: "Too many tries just now",
      message: "Everything is saved. Wait a minute, then try again.",
    },
    dailyLimit: {
      title: "That's the limit for today",
      message: "You can start 10 reports a day. This one is saved, so you can finish it tomorrow.",
    },
    answers: {
      title: "Our questions have changed",
      message: "We've kept your answers. Take another look, then we'll make your report.",
    },
    consent: {
      title: "We need your permission",
      message:
        "In your profile, tick the box that lets us use your answers and photos. Then try again.",
    },
    allowance: {
      title: "You've had this month's report",
      message: "Another report was finished first. Your next free one unlocks on {{resetDate}}.",
    },
  },
  rejectedPhotos: {
    title_one: "One photo needs another go",
    title_other: "{{count}} photos need another go",
    message: "Everything else is saved.",
    skipMessage: "Try once more, or go on and your report will leave those teeth out.",
    retake_one: "Retake photo",
    retake_other: "Retake {{count}} photos",
    skip: {
      front: "Go on without the front photo",
      upper: "Go on without the upper photo",
      lower: "Go on without the lower photo",
    },
  },
} as const;
