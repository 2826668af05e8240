export default {
  resident: [
    { route: '(resident)/bills/index' },
    { route: '(resident)/bills/[id]', id: (records) => records.bill.id },
    { route: '(resident)/bills/[id]', id: (records) => records.bill.id, press: 'money:bank.open' },
    { route: '(resident)/pay', query: ({ bill, declined }) => `billId=${bill.id}&paymentId=${declined.id}` },
    { route: '(resident)/expenses' },
    { route: '(resident)/extras/index' },
    { route: '(resident)/extras/[id]', id: (records) => records.item.id },
  ],
  manager: [
    { route: '(staff)/staff/catalog' },
    { route: '(staff)/staff/catalog', press: 'moneyStaff:catalog.add' },
    { route: '(staff)/staff/refunds' },
    { route: '(staff)/staff/bank' },
    { route: '(staff)/staff/bank', press: 'moneyStaff:tracking.title' },
    {
      route: '(staff)/staff/apartments/[id]',
      id: (records) => records.apartment.id,
      press: 'building:owner.change',
    },
    { route: '(staff)/staff/debts' },
    { route: '(staff)/staff/loaded-files' },
    { route: '(staff)/staff/unmatched-payments' },
  ],
};
