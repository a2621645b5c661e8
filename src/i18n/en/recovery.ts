export const recovery = {
  switchLibrary: 'Open another library',
  'update.title': 'Update Baithak to open this library',
  'update.message':
    'Someone has used a newer version of the app here. Your saved changes stay on this phone until you update.',
  'restore.title': 'This library was restored from a backup',
  'restore.message':
    'Changes made after the backup are no longer on the server. This phone may hold their last copy, so export it first.',
  'restore.paymentsLabel': 'Payments since the backup',
  'restore.moreCount_one': '{{count}} more is in the export.',
  'restore.moreCount_other': '{{count}} more are in the export.',
  'restore.total': 'Total',
  'restore.export': 'Export this phone’s copy',
  'restore.exportProgress': 'Writing the workbook',
  'restore.fileName': '{{library}} before restore {{date}}',
  'restore.download': 'Download again',
  'restore.confirm.action': 'Replace',
  'restore.confirm.title': 'Replace this phone’s copy?',
  'restore.confirm.message':
    'The restored library takes its place, and this cannot be undone. Check that you have kept the export. Changes that are waiting to sync stay.',
} as const;
