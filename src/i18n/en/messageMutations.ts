export const messageMutations = {
  'recordReminder.entry': 'Reminder opened for {{name}}',
  'addTemplate.entry': 'Add template {{title}}',
  'addTemplate.activity': 'Added template {{title}}',
  'editTemplate.entry': 'Edit a template',
  'editTemplate.activity': 'Edited template {{title}}',
  'deleteTemplate.entry': 'Delete a template',
  'deleteTemplate.activity': 'Deleted a template',
  'recordReminder.call': 'Called {{name}}',
  'recordReminder.activity': 'Contacted {{name}}',
} as const;
