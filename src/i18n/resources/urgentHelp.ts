export const urgentHelp = {
  title: "Urgent help",
  emergency: {
    title: "Go to A&E now if",
    signs: [
      "Swelling in your mouth, throat or neck makes it hard to breathe, swallow or open an eye",
      "Your mouth keeps bleeding heavily",
      "Your face or jaw is badly hurt",
      "You passed out, were sick or saw double after a blow to the head or face",
    ],
    advice:
      "Don't drive yourself. Ask someone to take you, or phone the emergency services for an ambulance.",
  },
  urgent: {
    title: "Call a dentist or NHS 111 if",
    signs: [
      "A tooth is knocked out or damaged",
      "Pain won't go away, or stops you sleeping even with painkillers",
      "A swelling, lump or patch is growing or won't clear",
      "You have bleeding or bad pain after having a tooth out",
      "A filling, crown or denture has broken or come loose",
    ],
  },
  call: "Call 111",
  callFailed: "The call didn't start. Dial 111 from a phone.",
  online: "111 online",
  knockedOutTooth: {
    title: "If a tooth is knocked out",
    description: "An adult tooth can often be saved if you act fast.",
    steps: [
      "Hold it by the white part. Don't touch the root.",
      "Try to put it back in its gap. If you can't, keep it in milk.",
      "Get to a dentist within one hour.",
    ],
    babyToothTitle: "Never put a baby tooth back in.",
    babyToothMessage: "Take the child to a dentist.",
  },
  nations: {
    title: "Outside England",
    scotland: {
      title: "Scotland",
      description: "Call your own dentist first. When they are closed, call NHS 24 on 111.",
    },
    wales: { title: "Wales", description: "Call 111, or use NHS 111 Wales online." },
    northernIreland: {
      title: "Northern Ireland",
      description:
        "There is no 111 service. Call your dentist: their answerphone says where to go when they are closed. If you have no dentist, try a local practice.",
    },
  },
} as const;
