export const DURATION_MS = { fast: 120, medium: 180, slow: 250 } as const;
