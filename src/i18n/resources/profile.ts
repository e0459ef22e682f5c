export const profile = {
  title: "Profile",
  setup: {
    title: "About you",
    description:
      "Three details and you can start. A clinic only hears about you if you send it a request.",
    switchAccount: "Use a different account",
  },
  signedInWith: { apple: "Signed in with Apple", google: "Signed in with Google" },
  name: { label: "Name" },
  dateOfBirth: { label: "Date of birth", day: "Day", month: "Month", year: "Year" },
  email: {
    label: "Contact email",
    hint: "Clinics reply to this address.",
  },
  minorNote: {
    title: "No photos under 18.",
    message: "Your reports are made from your answers alone, and the camera stays off.",
  },
  consent: {
    adult:
      "I agree to Toothnote using my answers and photos, which are health information, to make my reports.",
    teenager:
      "I agree to Toothnote using my answers, which are health information, to make my reports.",
    child:
      "I am this child's parent or guardian. I agree to Toothnote using their answers, which are health information, to make their reports.",
    withdrawalNote:
      "Without this, you can't make new reports. Saving deletes your photos and any unfinished report. Your past reports stay.",
  },
  save: "Save changes",
  saved: "Profile saved",
  offline: "Connect to the internet to save.",
  errors: {
    nameMissing: "Enter your name.",
    nameInvalid: "Enter a name of up to 100 characters, on one line.",
    dateIncomplete: "Enter the day, month and year you were born.",
    yearTooShort: "Enter all four digits of the year, like 1990.",
    dateImpossible: "That date doesn't exist. Check the day and month.",
    dateInFuture: "Your date of birth can't be in the future.",
    dateTooEarly: "Check the year you were born.",
    emailInvalid: "Enter an email address, like name@example.com.",
    emailRelay: "Clinics can't reply to Apple's hidden addresses. Please use another email.",
    consentMissing: "Tick the box so that we can make your reports.",
  },
} as const;
