export default {
  ownerOfTwo: [{ route: '(tabs)/index', press: 'home:switchApartment' }],
  resident: [
    { route: '(tabs)/index' },
    { route: '(resident)/profile' },
    { route: '(resident)/profile', press: 'profile:deletion.label' },
    { route: '+not-found' },
  ],
  manager: [{ route: '(tabs)/staff' }],
};
