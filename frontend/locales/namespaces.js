export const RESIDENT_NAMESPACES = [
  'chat',
  'common',
  'home',
  'meters',
  'money',
  'news',
  'photos',
  'profile',
  'push',
  'requests',
  'signIn',
];
export const STAFF_NAMESPACES = [
  'building',
  'imports',
  'metersStaff',
  'moneyStaff',
  'newsStaff',
  'requestsStaff',
  'status',
];
