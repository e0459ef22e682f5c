import type { Question } from "./schemas.ts";

export interface OptionDefinition {
  label: string;
  description?: string;
  isExclusive?: true;
  isUrgent?: true;
}

export interface QuestionDefinition {
  kind: Question["kind"];
  title: string;
  hint?: string;
  /** Replaces `hint` for users under 18. */
  minorHint?: string;
  isAdultOnly?: true;
  /** Keyed by option id. Single-choice health options run from best to worst. */
  options: Record<string, OptionDefinition>;
}

/** Keyed by question id, in the order asked. */
export const QUESTION_DEFINITIONS = {
  urgentSigns: {
    kind: "multiple",
    title: "Is any of this happening right now?",
    minorHint: "If it is, tell a parent or another adult straight away.",
    options: {
      swelling: { label: "Swelling", description: "In my face, jaw or mouth", isUrgent: true },
      injury: {
        label: "A recent injury",
        description: "A knock to my teeth, mouth or jaw",
        isUrgent: true,
      },
      bleeding: { label: "Bleeding that won't stop", isUrgent: true },
      none: { label: "None of these", isExclusive: true },
    },
  },
  pain: {
    kind: "single",
    title: "Have you had any toothache lately?",
    hint: "Think about the last two weeks.",
    options: {
      none: { label: "No pain" },
      mild: { label: "Mild", description: "I notice it now and then" },
      moderate: { label: "Moderate", description: "Painkillers help" },
      severe: {
        label: "Severe",
        description: "It keeps me awake or painkillers don't help",
        isUrgent: true,
      },
    },
  },
  sensitivity: {
    kind: "single",
    title: "Do hot, cold or sweet things hurt your teeth?",
    options: {
      none: { label: "No" },
      brief: { label: "A quick twinge", description: "It stops within a few seconds" },
      lingering: { label: "An ache that lasts", description: "It carries on afterwards" },
    },
  },
  painAreas: {
    kind: "multiple",
    title: "Where do you feel any pain or twinges?",
    hint: "Use your own left and right.",
    options: {
      upperLeft: { label: "Top left" },
      upperFront: { label: "Top front" },
      upperRight: { label: "Top right" },
      lowerLeft: { label: "Bottom left" },
      lowerFront: { label: "Bottom front" },
      lowerRight: { label: "Bottom right" },
      none: { label: "Nowhere, or I can't tell", isExclusive: true },
    },
  },
  bleedingGums: {
    kind: "single",
    title: "Do your gums bleed when you brush?",
    options: {
      never: { label: "Never" },
      sometimes: { label: "Sometimes", description: "Once a week or less" },
      often: { label: "Often", description: "Several times a week" },
    },
  },
  fillings: {
    kind: "single",
    title: "Have you got any fillings or crowns?",
    hint: "Old fillings can look like dark marks in a photo.",
    minorHint: "Ask a parent or carer if you're not sure.",
    options: {
      none: { label: "No" },
      some: { label: "Yes" },
      unsure: { label: "I'm not sure" },
    },
  },
  lastVisit: {
    kind: "single",
    title: "When did you last see a dentist?",
    minorHint: "Ask a parent or carer if you're not sure.",
    options: {
      underOneYear: { label: "In the last year" },
      oneToTwoYears: { label: "One to two years ago" },
      overTwoYears: { label: "More than two years ago" },
      never: { label: "Never, or I can't remember" },
    },
  },
  brushing: {
    kind: "single",
    title: "How often do you brush your teeth?",
    options: {
      twiceDaily: { label: "Twice a day or more" },
      onceDaily: { label: "Once a day" },
      lessOften: { label: "Not every day" },
    },
  },
  sugar: {
    kind: "single",
    title: "How often do you eat or drink something sugary?",
    hint: "Count sweets, biscuits, fizzy drinks, juice and sugar in hot drinks.",
    minorHint: "Count sweets, biscuits, fizzy drinks, squash and juice.",
    options: {
      rarely: { label: "Not every day" },
      daily: { label: "Once or twice a day" },
      frequently: { label: "Three times a day or more" },
    },
  },
  tobacco: {
    kind: "single",
    title: "Do you smoke or chew tobacco?",
    isAdultOnly: true,
    options: {
      never: { label: "No" },
      former: { label: "I used to" },
      current: { label: "Yes" },
    },
  },
  concerns: {
    kind: "multiple",
    title: "Is anything else bothering you?",
    options: {
      ulcerOrLump: { label: "An ulcer or lump for over three weeks" },
      looseTooth: { label: "A loose adult tooth" },
      chippedTooth: { label: "A chipped tooth or lost filling" },
      badBreath: { label: "Bad breath" },
      grinding: { label: "Grinding or clenching" },
      appearance: { label: "How my teeth look" },
      nervous: { label: "I'm nervous of the dentist" },
      none: { label: "None of these", isExclusive: true },
    },
  },
  priority: {
    kind: "single",
    title: "What matters most when choosing a dentist?",
    hint: "We use this to order the practices near you.",
    options: {
      nhs: { label: "NHS availability" },
      distance: { label: "Being close by" },
      rating: { label: "Good ratings" },
      treatment: { label: "A particular treatment" },
    },
  },
} satisfies Record<string, QuestionDefinition>;

export type QuestionId = keyof typeof QUESTION_DEFINITIONS;

/** Identifies one option of one question, for example "pain.severe". */
export type OptionKey = {
  [Id in QuestionId]: `${Id}.${keyof (typeof QUESTION_DEFINITIONS)[Id]["options"] & string}`;
}[QuestionId];
