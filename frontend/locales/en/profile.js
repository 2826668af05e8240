export default {
  title: 'Profile',
  contacts: 'Contacts of the association',
  area: '{{area}} m²',
  account: 'Account {{number}}',
  notifications: {
    title: 'Notifications',
    allow: 'Allow notifications',
    undecided: 'Allow notifications to hear of news and answers while the app is not on screen.',
    denied: 'Notifications are off in the phone’s settings. The app still shows what is unread.',
    deniedInBrowser:
      'This browser blocks notifications. Allow them in the site’s settings, beside the address bar. The app still shows what is unread.',
    unavailable: 'This browser can’t show notifications. The app still shows what is unread.',
  },
  deletion: {
    label: 'Delete the account',
    question: 'Delete your account?',
    effect:
      'Your phone number, apartment links, personal chat and anything unsent will be removed. Bills, payments, readings, requests and the apartment’s chat stay with the association, without your number. This can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account is deleted.',
  },
  errors: { last_manager: 'The building needs a manager. Make someone else a manager first.' },
};
