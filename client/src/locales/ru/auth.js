export const auth = {
  fields: {
    email: 'Эл. почта',
    password: 'Пароль',
    currentPassword: 'Текущий пароль',
    newPassword: 'Новый пароль',
    passwordHint: 'Не менее {{minimum}} символов',
    invitationCode: 'Код приглашения',
  },
  server: {
    label: 'Адрес сервера',
    hint: 'Он указан в приглашении от вашей компании.',
    current: 'Сервер: {{address}}',
    change: 'Изменить',
    changeLabel: 'Изменить сервер',
  },
  signIn: {
    tagline: 'Принимайте заказы даже без связи',
    action: 'Войти',
    invitation: 'У меня есть код приглашения',
    or: 'или',
    freeMode: 'Работать без аккаунта',
    freeModeNote: 'Товары, клиенты и заказы хранятся только на этом телефоне.',
  },
  activation: {
    title: 'Приглашение',
    heading: 'Присоединитесь к компании',
    message: 'Введите код от администратора и придумайте пароль.',
    action: 'Задать пароль и войти',
  },
  firstSync: {
    title: 'Подготовка к работе',
    companyTitle: 'Загрузка: {{name}}',
    message: 'Это нужно один раз. Потом можно работать без связи.',
    waiting: 'Ожидание',
    progress: '{{received}} из {{total}}',
    offlineTitle: 'Нет связи с сервером',
    offlineMessage:
      'Когда связь появится, загрузка продолжится с того же места.',
    errorTitle: 'Загрузка остановлена',
  },
  passwordPrompt: {
    title: 'Повторный вход',
    heading: 'Сеанс завершён',
    message:
      'Введите пароль для {{email}}, чтобы возобновить обмен. Неотправленные заказы сохранены на телефоне.',
    action: 'Продолжить',
    forgotten:
      'Забыли пароль? Попросите у администратора новый код приглашения, выйдите и введите его. Неотправленные данные сохранятся.',
    alert: 'Введите пароль, чтобы возобновить обмен',
  },
  signOut: {
    action: 'Выйти',
    title: 'Выйти из аккаунта?',
    message:
      'Вся ваша работа уже на сервере. Данные компании будут удалены с этого телефона.',
    sessionEndedMessage:
      'Сервер не может подтвердить, что получил всю вашу работу, поэтому данные компании останутся на этом телефоне до вашего следующего входа.',
    unsentTitle: 'Выйти, не отправив данные?',
    unsentMessage:
      'На сервер ещё не попали:\n\n{{list}}\n\nОни останутся на этом телефоне до вашего следующего входа.',
    queuedOrderCount_one: '{{count}} заказ в очереди',
    queuedOrderCount_few: '{{count}} заказа в очереди',
    queuedOrderCount_many: '{{count}} заказов в очереди',
    queuedOrderCount_other: '{{count}} заказа в очереди',
    draftCount_one: '{{count}} черновик',
    draftCount_few: '{{count}} черновика',
    draftCount_many: '{{count}} черновиков',
    draftCount_other: '{{count}} черновика',
    editedOrderCount_one: '{{count}} отклонённый заказ',
    editedOrderCount_few: '{{count}} отклонённых заказа',
    editedOrderCount_many: '{{count}} отклонённых заказов',
    editedOrderCount_other: '{{count}} отклонённого заказа',
    otherChangeCount_one: '{{count}} изменение клиентов, маршрутов или планов',
    otherChangeCount_few: '{{count}} изменения клиентов, маршрутов или планов',
    otherChangeCount_many: '{{count}} изменений клиентов, маршрутов или планов',
    otherChangeCount_other:
      '{{count}} изменения клиентов, маршрутов или планов',
  },
  startOver: {
    action: 'Начать заново',
    title: 'Начать с пустыми данными?',
    message:
      'Повреждённый файл останется на телефоне, но Routebook перестанет его использовать. Данные компании загрузятся снова, кроме неотправленных. Без аккаунта восстановите резервную копию в настройках.',
  },
  startup: {
    storageFull: 'На телефоне нет места',
    damaged: 'Не удаётся прочитать данные',
    tooNew: 'Обновите Routebook',
    migrationFailed: 'Обновление не завершено',
    other: 'Routebook не запустился',
    switchAccount: 'Войти в другой аккаунт',
    nothingDeleted: 'Ничего не удалено',
    keepApp:
      'Не удаляйте приложение и не очищайте его хранилище: это сотрёт данные на телефоне.',
  },
};
