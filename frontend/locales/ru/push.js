export default {
  categories: { news: 'Новости', meters: 'Счётчики', bills: 'Счета', requests: 'Заявки', chat: 'Чат' },
  channels: { urgent: 'Срочные', usual: 'Днём', quiet: 'Ночью, без звука' },
  summary_one: '{{count}} новое уведомление',
  summary_few: '{{count}} новых уведомления',
  summary_many: '{{count}} новых уведомлений',
  summary_other: '{{count}} нового уведомления',
  unsent: {
    title_one: 'Не отправлено {{count}} показание или сообщение',
    title_few: 'Не отправлены {{count}} показания или сообщения',
    title_many: 'Не отправлены {{count}} показаний или сообщений',
    title_other: 'Не отправлены {{count}} показания или сообщения',
    message: 'Если выйти сейчас, отправка продолжится, только когда вы снова войдёте на этом телефоне.',
    signOut: 'Всё равно выйти',
  },
};
