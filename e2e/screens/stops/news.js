const outage = (records) => records.outage.id;

export default {
  resident: [{ route: '(tabs)/news' }, { route: '(resident)/news/[id]', id: outage }],
  manager: [
    { route: '(staff)/staff/news/index' },
    { route: '(staff)/staff/news/[id]', id: outage },
    { route: '(staff)/staff/news/[id]', id: outage, press: 'newsStaff:actions.update' },
    { route: '(staff)/staff/news/edit', query: (records) => `id=${records.outage.id}` },
    { route: '(staff)/staff/news/preview', query: (records) => `id=${records.outage.id}` },
    { route: '(staff)/staff/news/edit', press: 'newsStaff:useTemplate' },
  ],
};
