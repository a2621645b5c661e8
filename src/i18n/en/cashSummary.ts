export const cashSummary = {} as const;
