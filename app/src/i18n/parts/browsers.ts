export const browsers = {} as const;
