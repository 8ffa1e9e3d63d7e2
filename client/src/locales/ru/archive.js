export const archive = {
  title: {products: 'Архив товаров', clients: 'Архив клиентов'},
  emptyTitle: 'Архив пуст',
  emptyMessage: 'Всё снова в вашем списке.',
  archived: 'В архиве',
  archivedByUser: 'Запись скрыта из списков, но осталась в прошлых заказах.',
  archivedByAccounting:
    'Записи больше нет в учётной системе, но она осталась в прошлых заказах.',
  restore: 'Вернуть',
  moveToArchive: 'Убрать в архив',
  confirmTitle: 'Убрать «{{name}}» в архив?',
  confirmMessage:
    'Запись исчезнет из списков и новых заказов, но останется в прошлых. Её можно вернуть в любой момент.',
  confirm: 'В архив',
};
