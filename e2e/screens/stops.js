/*
 * Every screen and sheet, by who visits it. `route` is the file under frontend/app, and the address
 * follows from it; `id` and `query` are given the sample's records. `press` is the button that opens a
 * sheet, by the key of its label.
 */
const meter = (records) => records.meter.id;
const outage = (records) => records.outage.id;
const request = (records) => records.request.id;
const apartment = (records) => records.apartment.id;

export const STOPS = {
  visitor: [
    { route: '(sign-in)/phone' },
    { route: '(sign-in)/code', from: '/phone', typePhone: true, press: 'signIn:phone.submit' },
  ],
  newcomer: [{ route: 'awaiting-link' }],
  ownerOfTwo: [{ route: '(tabs)/index', press: 'home:switchApartment' }],
  resident: [
    { route: '(tabs)/index' },
    { route: '(tabs)/news' },
    { route: '(resident)/news/[id]', id: outage },
    { route: '(tabs)/meters' },
    { route: '(resident)/meters/[id]/index', id: meter },
    { route: '(resident)/meters/[id]/history', id: meter },
    { route: '(tabs)/chat' },
    { route: '(resident)/bills/index' },
    { route: '(resident)/bills/[id]', id: (records) => records.bill.id },
    { route: '(resident)/pay', query: ({ bill, declined }) => `billId=${bill.id}&paymentId=${declined.id}` },
    { route: '(resident)/expenses' },
    { route: '(resident)/requests/index' },
    { route: '(resident)/requests/new' },
    { route: '(resident)/requests/[id]', id: request },
    { route: '(resident)/extras/index' },
    { route: '(resident)/extras/[id]', id: (records) => records.item.id },
    { route: '(resident)/rate' },
    { route: '(resident)/profile' },
    { route: '(resident)/profile', press: 'profile:deletion.label' },
    { route: '+not-found' },
  ],
  manager: [
    { route: '(tabs)/staff' },
    { route: '(staff)/staff/inbox/index' },
    { route: '(staff)/staff/inbox/apartment/[id]', id: apartment },
    { route: '(staff)/staff/inbox/person/[id]', id: (records) => records.personalThread.id },
    { route: '(staff)/staff/requests/index' },
    { route: '(staff)/staff/requests/[id]', id: request },
    { route: '(staff)/staff/requests/[id]', id: request, press: 'requestsStaff:reschedule' },
    { route: '(staff)/staff/slots' },
    { route: '(staff)/staff/slots', press: 'requestsStaff:series.title' },
    { route: '(staff)/staff/readings/index' },
    { route: '(staff)/staff/readings/index', press: 'metersStaff:export.open' },
    { route: '(staff)/staff/readings/phoned', query: (records) => `number=${records.apartment.number}` },
    { route: '(staff)/staff/news/index' },
    { route: '(staff)/staff/news/[id]', id: outage },
    { route: '(staff)/staff/news/[id]', id: outage, press: 'newsStaff:actions.update' },
    { route: '(staff)/staff/news/edit', query: (records) => `id=${records.outage.id}` },
    { route: '(staff)/staff/news/edit', press: 'newsStaff:useTemplate' },
    { route: '(staff)/staff/ratings' },
    { route: '(staff)/staff/import-bills' },
    { route: '(staff)/staff/import-register' },
    { route: '(staff)/staff/catalog' },
    { route: '(staff)/staff/catalog', press: 'moneyStaff:catalog.add' },
    { route: '(staff)/staff/refunds' },
    { route: '(staff)/staff/apartments/index' },
    { route: '(staff)/staff/apartments/[id]', id: apartment },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'metersStaff:meter.add' },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'metersStaff:actions.correct' },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'metersStaff:actions.replace' },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'building:link.add' },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'building:apartments.edit' },
    { route: '(staff)/staff/roles' },
    { route: '(staff)/staff/roles', press: 'building:staff.add' },
    { route: '(staff)/staff/settings' },
  ],
};

export function addressOf({ route, id, query }, records) {
  const path = `/${route}`
    .replace(/\/\([\w-]+\)|\/index$/g, '')
    .replace('[id]', () => id(records))
    .replace('+', '');
  return (path || '/') + (query ? `?${query(records)}` : '');
}
