export const questionnaire = {
  title: "New report",
  questionNumber: "Question {{number}} of {{total}}",
  saveAndClose: "Save and close",
  offline: "The questions will load as soon as you're back online.",
  instructions: { single: "Choose one.", multiple: "Choose all that apply." },
  nextStep: { photos: "Continue to photos", processing: "Make my report" },
  urgent: { title: "This may need care today.", message: "See Urgent help for what to do next." },
  modeChange: {
    photo: {
      title: "Your report now has photos",
      message:
        "Now that you're 18 or over, your report also uses three photos of your teeth. We've kept your answers.",
    },
    answersOnly: {
      title: "No photos needed",
      message:
        "Under 18, your report is made from your answers alone. We'll keep those and delete any photos you took.",
    },
  },
} as const;
