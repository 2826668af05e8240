export const STAFF_SECTIONS = [
  {
    name: 'daily',
    tone: 'brand',
    screens: { inbox: 'chatbubbles', requests: 'construct', slots: 'calendar', readings: 'speedometer' },
  },
  { name: 'residents', tone: 'info', managersOnly: true, screens: { news: 'megaphone', ratings: 'star' } },
  {
    name: 'money',
    tone: 'warning',
    managersOnly: true,
    screens: { 'import-bills': 'receipt', catalog: 'sparkles', refunds: 'arrow-undo' },
  },
  {
    name: 'building',
    tone: 'neutral',
    managersOnly: true,
    screens: {
      apartments: 'business',
      'import-register': 'document-attach',
      roles: 'people',
      settings: 'settings',
    },
  },
];

// A dispatcher's own screens lead to single apartments, which any staff member may read.
const SHARED = ['apartments'];

export function isManagersPath(path) {
  const [, area, screen] = path.split('/');
  if (area !== 'staff' || SHARED.includes(screen)) return false;
  return STAFF_SECTIONS.some(({ managersOnly, screens }) => managersOnly && screen in screens);
}
