export default {
  categories: { news: 'News', meters: 'Meters', bills: 'Bills', requests: 'Requests', chat: 'Chat' },
  channels: { urgent: 'Urgent', usual: 'Daytime', quiet: 'At night, without sound' },
  summary_one: '{{count}} new notification',
  summary_other: '{{count}} new notifications',
  unsent: {
    title_one: '{{count}} reading or message is not sent yet',
    title_other: '{{count}} readings or messages are not sent yet',
    message: 'If you sign out now, nothing will be sent until you sign in again on this phone.',
    signOut: 'Sign out anyway',
  },
};
