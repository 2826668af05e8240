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
    { route: '(staff)/staff/slots' },
    { route: '(staff)/staff/slots', press: 'requestsStaff:series.title' },
    { route: '(staff)/staff/ratings' },
  ],
};
