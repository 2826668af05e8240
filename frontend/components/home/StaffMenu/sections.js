import { isManager } from '@ras/rules/roles';

const STAFF_SECTIONS = [
  {
    name: 'daily',
    tone: 'brand',
    screens: { inbox: 'chatbubbles', requests: 'construct', slots: 'calendar', readings: 'speedometer' },
  },
  {
    name: 'residents',
    tone: 'info',
    managersOnly: true,
    screens: { news: 'megaphone', invite: 'qr-code', ratings: 'star' },
  },
  {
    name: 'money',
    tone: 'warning',
    managersOnly: true,
    screens: {
      'import-bills': 'receipt',
      'import-payments': 'card',
      'unmatched-payments': 'help-circle',
      debts: 'wallet',
      'loaded-files': 'folder-open',
      bank: 'cash',
      catalog: 'sparkles',
      refunds: 'arrow-undo',
    },
  },
  {
    name: 'building',
    tone: 'neutral',
    managersOnly: true,
    screens: {
      apartments: 'business',
      'import-register': 'document-attach',
      'import-readings': 'documents',
      roles: 'people',
      settings: 'settings',
    },
  },
];

// Any staff member may look up an apartment.
const SHARED = ['apartments'];

const isManagers = ({ managersOnly }, screen) => managersOnly && !SHARED.includes(screen);

/** The sections with the `[screen, icon]` pairs that a role may open. */
export const sectionsFor = (role) =>
  STAFF_SECTIONS.map((section) => ({
    ...section,
    screens: Object.entries(section.screens).filter(
      ([screen]) => isManager(role) || !isManagers(section, screen),
    ),
  })).filter(({ screens }) => screens.length > 0);

export function isManagersPath(path) {
  const [, area, screen] = path.split('/');
  return (
    area === 'staff' &&
    STAFF_SECTIONS.some((section) => screen in section.screens && isManagers(section, screen))
  );
}
