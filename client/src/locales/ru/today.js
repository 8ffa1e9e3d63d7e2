export const today = {
  greetings: {
    morning: 'Доброе утро',
    afternoon: 'Добрый день',
    evening: 'Добрый вечер',
  },
  sync: {
    synced: 'Обмен',
    syncing: 'Идёт обмен',
    offline: 'Нет связи',
    failed: 'Сбой обмена',
  },
  monthPlan: '{{month}}: план',
  monthSales: '{{month}}: продажи',
  ofTarget: 'из {{amount}}',
  visitsOfTarget: 'Визиты: {{visitCount}} из {{targetVisits}}',
  lastWeek: 'За 7 дней',
  unsent: {
    label: 'Ждут отправки',
    message_one:
      '{{count}} заказ сохранён на телефоне. Отправка идёт, когда есть связь и приложение открыто.',
    message_few:
      '{{count}} заказа сохранены на телефоне. Отправка идёт, когда есть связь и приложение открыто.',
    message_many:
      '{{count}} заказов сохранено на телефоне. Отправка идёт, когда есть связь и приложение открыто.',
    message_other:
      '{{count}} заказа сохранено на телефоне. Отправка идёт, когда есть связь и приложение открыто.',
  },
  drafts_one: '{{count}} черновик не закончен',
  drafts_few: '{{count}} черновика не закончены',
  drafts_many: '{{count}} черновиков не закончено',
  drafts_other: '{{count}} черновика не закончено',
  refused: {
    title_one: '{{count}} заказ отклонён',
    title_few: '{{count}} заказа отклонены',
    title_many: '{{count}} заказов отклонено',
    title_other: '{{count}} заказа отклонено',
    message: 'Исправьте и отправьте.',
  },
  history: {
    title: 'Загружаем заказы, маршруты и планы',
    message: 'Показатели появятся после загрузки. Заказы уже можно принимать.',
    paused: 'Продолжим, когда появится связь. Заказы уже можно принимать.',
    progress: 'Загружено',
  },
  supervisorArea: {
    title: 'Раздел супервайзера',
    subtitle: 'Команда, маршруты, планы и визиты',
  },
  route: 'Маршрут · {{doneCount}} из {{stopCount}}',
  routeDone: 'Маршрут на сегодня пройден',
  ordersToday: 'Заказов за день',
  dailySales: 'Продажи по дням',
  bestDay: 'Лучший день: {{amount}}',
  outOfStock: 'Закончились · {{totalCount}}',
  recentOrders: 'Последние заказы',
  firstSteps: {
    header: {
      title: 'Оформите первую продажу',
      subtitle: 'Это займёт около минуты',
    },
    product: {
      title: 'Добавьте товар',
      subtitle: 'Цена и сколько есть в наличии',
    },
    client: {title: 'Добавьте клиента', subtitle: 'Достаточно названия'},
    order: {
      title: 'Примите заказ',
      subtitle: 'Остаток и накладная — автоматически',
    },
    existingData: 'Данные уже есть?',
    import: {title: 'Загрузить товары', subtitle: 'Из файла CSV или Excel'},
    restore: {title: 'Восстановить из копии', subtitle: 'С прежнего телефона'},
  },
};
