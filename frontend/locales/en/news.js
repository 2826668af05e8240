export default {
  title: 'Building news',
  allRead: 'Nothing new',
  unreadCount_one: '{{count}} unread post',
  unreadCount_other: '{{count}} unread posts',
};
