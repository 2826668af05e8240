const apartment = (records) => records.apartment.id;

export default {
  visitor: [
    { route: '(sign-in)/phone' },
    { route: '(sign-in)/code', from: '/phone', typePhone: true, press: 'signIn:phone.submit' },
  ],
  manager: [
    { route: '(staff)/staff/apartments/index' },
    { route: '(staff)/staff/apartments/[id]', id: apartment },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'building:link.add' },
    { route: '(staff)/staff/apartments/[id]', id: apartment, press: 'building:apartments.edit' },
    { route: '(staff)/staff/invite' },
    { route: '(staff)/staff/roles' },
    { route: '(staff)/staff/roles', press: 'building:staff.add' },
    { route: '(staff)/staff/settings' },
  ],
};
