import type { OptionKey } from "../../questionnaires/questionDefinitions.ts";
import type { Observation } from "./observation.ts";

/** An option without a rule has no effect. docs/reports.md tabulates these values. */
export const ANSWER_RULES: Partial<Record<OptionKey, Observation>> = {
  "urgentSigns.swelling": {
    deduction: 35,
    visitTimeframe: "today",
    finding:
      "You said your face, jaw or mouth is swollen. That needs looking at today. " +
      "Go to A&E if it is hard to breathe, swallow or open an eye.",
    question: "What is causing the swelling, and what should I do if it spreads?",
  },
  "urgentSigns.injury": {
    deduction: 35,
    visitTimeframe: "today",
    finding:
      "You said you've hurt your teeth, mouth or jaw. That needs looking at today, " +
      "or within the hour if an adult tooth is knocked out.",
    question: "Could the knock have damaged a root or nerve, even if the tooth looks fine?",
  },
  "urgentSigns.bleeding": {
    deduction: 35,
    visitTimeframe: "today",
    finding: "You said your mouth won't stop bleeding. Get help now, at A&E if it is heavy.",
    question: "Why did the bleeding carry on, and what should I do if it starts again?",
  },
  "pain.severe": {
    deduction: 30,
    visitTimeframe: "today",
    finding: "You said your toothache is severe. Pain like that needs looking at today.",
    question: "What is causing this pain, and what can be done about it today?",
  },
  "pain.moderate": {
    deduction: 16,
    visitTimeframe: "within_week",
    finding: "You said your toothache needs painkillers. They ease it, but won't fix the cause.",
    question: "What is causing my toothache, and do I need an X-ray?",
  },
  "pain.mild": {
    deduction: 7,
    visitTimeframe: "within_month",
    finding: "You said you get mild toothache. Contact a dentist if it lasts over two days.",
    question: "What could be behind a toothache that comes and goes?",
  },
  "sensitivity.lingering": {
    deduction: 10,
    visitTimeframe: "within_week",
    finding: "You said hot, cold or sweet things leave an ache that carries on. Get it seen soon.",
    question: "Why does the ache carry on after something hot, cold or sweet?",
  },
  "sensitivity.brief": {
    deduction: 3,
    visitTimeframe: "routine",
    finding:
      "You said hot, cold or sweet things give you a twinge. A sensitive toothpaste may help.",
    question: "What would help my sensitive teeth?",
  },
  "bleedingGums.often": {
    deduction: 10,
    visitTimeframe: "within_month",
    finding:
      "You said your gums often bleed. Keep brushing gently, and ask a dentist to look at them.",
    question: "How healthy are my gums, and should I see a hygienist?",
  },
  "bleedingGums.sometimes": {
    deduction: 4,
    visitTimeframe: "routine",
    finding: "You said your gums sometimes bleed. Cleaning between your teeth every day can help.",
    question: "Would a scale and polish help my gums?",
  },
  "fillings.some": {
    deduction: 0,
    visitTimeframe: "routine",
    question: "Are my fillings or crowns still in good shape?",
  },
  "lastVisit.never": {
    deduction: 10,
    visitTimeframe: "within_month",
    finding: "You said you can't recall seeing a dentist. A check-up is a good place to start.",
    question: "What happens at a first check-up?",
  },
  "lastVisit.overTwoYears": {
    deduction: 8,
    visitTimeframe: "within_month",
    finding: "You said your last visit was more than two years ago, so a check-up is due.",
    question: "As it's been a while, do I need any X-rays?",
  },
  "lastVisit.oneToTwoYears": {
    deduction: 2,
    visitTimeframe: "routine",
    finding: "You said your last visit was over a year ago, so a check-up may be due.",
  },
  "brushing.lessOften": {
    deduction: 10,
    visitTimeframe: "routine",
    finding:
      "You said you don't brush every day. Start with every bedtime, using fluoride toothpaste.",
    question: "Could you show me a quick brushing routine that I can stick to?",
  },
  "brushing.onceDaily": {
    deduction: 5,
    visitTimeframe: "routine",
    finding:
      "You said you brush once a day. Aim for bedtime and one other time. Spit, but don't rinse.",
    question: "Am I missing anywhere when I brush?",
  },
  "sugar.frequently": {
    deduction: 6,
    visitTimeframe: "routine",
    finding:
      "You said you eat or drink sugary things several times a day. Try keeping them to mealtimes.",
    question: "Which snacks and drinks are kinder to my teeth?",
  },
  "sugar.daily": {
    deduction: 2,
    visitTimeframe: "routine",
    finding: "You said you eat or drink something sugary each day. Try to avoid it at bedtime.",
  },
  "tobacco.current": {
    deduction: 8,
    visitTimeframe: "routine",
    finding: "You said you use tobacco. Stopping is one of the best things to do for your mouth.",
    question: "Has tobacco affected my mouth, and where can I get help to stop?",
  },
  "concerns.ulcerOrLump": {
    deduction: 20,
    visitTimeframe: "within_week",
    finding:
      "You said an ulcer or lump has lasted over three weeks. Get it seen soon by a dentist or GP.",
    question: "Could you look at an ulcer or lump that hasn't gone after three weeks?",
  },
  "concerns.looseTooth": {
    deduction: 15,
    visitTimeframe: "within_week",
    finding: "You said an adult tooth feels loose. Try not to wiggle it or bite hard on it.",
    question: "Why is my tooth loose, and what would help?",
  },
  "concerns.chippedTooth": {
    deduction: 10,
    visitTimeframe: "within_week",
    finding:
      "You said a tooth is chipped or a filling has come out. Contact a dentist now to get it seen.",
    question: "What are my options for repairing the chipped tooth or lost filling?",
  },
  "concerns.badBreath": {
    deduction: 3,
    visitTimeframe: "routine",
    finding: "You said bad breath bothers you. Cleaning your tongue and between teeth can help.",
    question: "Could my teeth or gums be causing bad breath?",
  },
  "concerns.grinding": {
    deduction: 3,
    visitTimeframe: "routine",
    finding: "You said you grind or clench your teeth, which can wear them down over time.",
    question: "Is grinding wearing my teeth, and would a night guard help?",
  },
  "concerns.appearance": {
    deduction: 0,
    visitTimeframe: "routine",
    finding: "You said how your teeth look bothers you. A dentist can talk through the options.",
    question: "What could improve how my teeth look, and what would it cost?",
  },
  "concerns.nervous": {
    deduction: 0,
    visitTimeframe: "routine",
    finding: "You said the dentist makes you nervous. Say so when you book, and they can help.",
    question: "Can we agree a signal for when I need a break?",
  },
};

/** Overrides for under-18s. */
export const MINOR_ANSWER_RULES: Partial<Record<OptionKey, Observation>> = {
  // Their longest recall interval is 12 months (NICE CG19).
  "lastVisit.oneToTwoYears": {
    deduction: 6,
    visitTimeframe: "within_month",
    finding:
      "You said your last visit was over a year ago. Under 18, it's best to go at least yearly.",
  },
};
