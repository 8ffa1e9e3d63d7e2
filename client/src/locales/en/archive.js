export const archive = {
  title: {products: 'Archived goods', clients: 'Archived clients'},
  emptyTitle: 'The archive is empty',
  emptyMessage: 'Everything is back in your list.',
  archived: 'Archived',
  archivedByUser: 'Hidden from your lists. Past orders keep it.',
  archivedByAccounting: 'Accounting no longer lists it. Past orders keep it.',
  restore: 'Restore',
  moveToArchive: 'Move to archive',
  confirmTitle: 'Archive {{name}}?',
  confirmMessage:
    'It leaves your lists and new orders. Past orders keep it, and you can restore it at any time.',
  confirm: 'Archive',
};
