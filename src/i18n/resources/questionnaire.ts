export const questionnaire = {} as const;
