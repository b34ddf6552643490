export const steps = {
  pair: {
    origin: '{{name}} · {{date}} · {{step}}',
    originOfAttempt: '{{name}} · {{date}} · {{step}}, attempt {{round}}',
  },
} as const;
