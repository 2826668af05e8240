const request = (records) => records.request.id;

export default {
  resident: [
    { route: '(resident)/requests/index' },
    { route: '(resident)/requests/new' },
    { route: '(resident)/requests/[id]', id: request },
    { route: '(resident)/rate' },
  ],
  manager: [
    { route: '(staff)/staff/requests/index' },
    { route: '(staff)/staff/requests/[id]', id: request },
    { route: '(staff)/staff/requests/[id]', id: request, press: 'requestsStaff:reschedule' },
    { route: '(staff)/staff/requests/find' },
    { route: '(staff)/staff/requests/new' },
    { route: '(staff)/staff/requests/new', query: (records) => `apartmentId=${records.apartment.id}` },
    { route: '(staff)/staff/slots' },
    { route: '(staff)/staff/slots', press: 'requestsStaff:slots.open' },
    { route: '(staff)/staff/slots', press: 'requestsStaff:series.title' },
    { route: '(staff)/staff/ratings' },
  ],
};
