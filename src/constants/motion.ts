export const durationsMs = { press: 100, change: 200 } as const;

export const SHEET_SPRING = { duration: 260, dampingRatio: 1 } as const;
