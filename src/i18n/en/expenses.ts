export const expenses = {
  'rejection.expenseChanged': 'This expense has changed. It is now {{payment}}, on {{date}}.',
  'rejection.editedBy': '{{name}} edited it on {{date}}.',
} as const;
