const stranger = (records) => records.personalThread.id;
const apartment = (records) => records.apartment.id;

export default {
  newcomer: [{ route: 'awaiting-link' }],
  resident: [{ route: '(tabs)/chat' }],
  manager: [
    { route: '(staff)/staff/inbox/index' },
    { route: '(staff)/staff/inbox/apartment/[id]', id: apartment },
    { route: '(staff)/staff/inbox/person/[id]', id: stranger },
    { route: '(staff)/staff/inbox/person/[id]', id: stranger, press: 'chat:stranger.open' },
    { route: '(staff)/staff/inbox/blocked' },
  ],
};
