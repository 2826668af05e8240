export default {
  title: 'Новости дома',
  allRead: 'Всё прочитано',
  unreadCount_one: '{{count}} новое объявление',
  unreadCount_few: '{{count}} новых объявления',
  unreadCount_many: '{{count}} новых объявлений',
  unreadCount_other: '{{count}} нового объявления',
};
