const meter = (records) => records.meter.id;
const apartment = (records) => records.apartment.id;

export default {
  resident: [
    { route: '(tabs)/meters' },
    { route: '(resident)/meters/[id]/index', id: meter },
    { route: '(resident)/meters/[id]/index', id: meter, press: 'meters:noChange' },
    { route: '(resident)/meters/[id]/history', id: meter },
  ],
  manager: [
    { route: '(staff)/staff/readings/index' },
    { route: '(staff)/staff/readings/index', press: 'metersStaff:export.open' },
    { route: '(staff)/staff/readings/index', press: 'metersStaff:remind.open' },
    { route: '(staff)/staff/readings/index', press: 'metersStaff:round.open' },
    { route: '(staff)/staff/readings/phoned', query: (records) => `number=${records.apartment.number}` },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'metersStaff:meter.add' },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'metersStaff:actions.correct' },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'metersStaff:actions.replace' },
  ],
};
