export const urgentHelp = {} as const;
