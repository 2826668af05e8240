export default {
  manager: [{ route: '(staff)/staff/import-bills' }, { route: '(staff)/staff/import-register' }],
};
