export const diveForm = {} as const;
