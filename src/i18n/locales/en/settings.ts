export const settings = {
  numberErrors: {
    ambiguous: 'That could be thousands or decimals. Type it without a thousands separator.',
    integer: 'Enter a whole number from {{min}} to {{max}}.',
    decimal: 'Enter a number from {{min}} to {{max}}.',
  },
} as const;
