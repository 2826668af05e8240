const below = (...rest) => ['money', ...rest];

export const moneyKeys = {
  all: below(),
  account: (apartmentId) => below('account', apartmentId),
  balance: (apartmentId) => below('account', apartmentId, 'balance'),
  payments: (apartmentId) => below('account', apartmentId, 'payments'),
  expenses: (apartmentId) => below('account', apartmentId, 'expenses'),
  billLists: below('bills'),
  billList: (apartmentId) => below('bills', apartmentId),
  /** What is open on screen and is kept nowhere. */
  opened: below('opened'),
  bill: (id) => below('opened', 'bill', id),
  order: (id) => below('opened', 'order', id),
  payment: (id) => below('opened', 'payment', id),
  catalog: below('catalog'),
  catalogOf: (scope) => below('catalog', scope),
  staff: (...rest) => below('staff', ...rest),
};
