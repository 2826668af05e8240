export default {
  database_damaged: {
    title: 'The database is damaged',
    text: 'Call whoever runs the server today: it must be restored from a backup. Anything entered until then may be lost.',
  },
  photos_missing: {
    title: 'Photos and files are missing: {{number}}',
    text: 'Ask whoever runs the server to bring them back from a backup.',
  },
  low_disk: {
    title: 'The server is running out of room',
    text: 'Once it is full, residents can’t submit readings. Ask whoever runs the server to add space.',
  },
  backup_failing: {
    title: 'Backups are failing',
    text: 'If the server breaks, recent data will be lost. Tell whoever runs it.',
  },
  backup_old: {
    title: 'There is no recent backup',
    text: 'If this is still here in an hour, tell whoever runs the server.',
  },
  texts_failing: {
    title: 'Text messages are failing',
    text: 'Residents may not get their sign-in codes. Check the balance with your SMS provider. If it is in credit, tell whoever runs the server.',
  },
  texts_not_set_up: {
    title: 'Text messages are not set up',
    text: 'Residents will get no sign-in codes. Ask whoever runs the server to connect an SMS provider.',
  },
  unknown: {
    title: 'The server needs attention',
    text: 'Tell whoever runs it.',
  },
  lastBackup: 'The last backup was made on {{date}}.',
};
