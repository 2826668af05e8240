import { LIMITS } from '@ras/rules/limits';
import { ROLES } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { nothing, page } from '../../platform/http/answers.js';
import { WHOLE_BUILDING_RATE } from '../../platform/http/rate-limits.js';
import { editing, integer, oneOf, paging, text } from '../../platform/http/schemas.js';
import { selectPage } from '../../platform/paging.js';
import { bankBody } from '../../platform/payments/bank-details.js';
import { deleteAccount, describeViewer } from './account.js';
import { settingsAnswer, staffAnswer, viewerAnswer } from './answers.js';
import { apartmentRoutes, linkRoutes } from './apartment-routes.js';
import { redateLinksFromTheFuture } from './clock-leaps.js';
import { describeSettings, editSettings } from './settings.js';
import { phoneOrRefuse, presentStaff, setRole, typedPhone } from './users.js';

const accountRoutes = (context) => ({
  'GET /me': {
    summary: 'The caller, their apartments, the settings and their unread counts',
    role: 'user',
    scope: scope.self,
    returns: viewerAnswer,
    handler: ({ viewer }) => describeViewer(context, viewer),
  },
  'DELETE /me': {
    summary: 'Delete the account; bills, payments and readings stay without the phone',
    role: 'user',
    scope: scope.self,
    returns: nothing,
    handler: ({ viewer }) => context.write((tx) => deleteAccount(context, tx, viewer)),
  },
});

const settingsRoutes = (context) => ({
  'GET /settings': {
    summary: "The association's name, contacts, bank details, time zone and meter window",
    role: 'anyone',
    scope: scope.building,
    rate: WHOLE_BUILDING_RATE,
    returns: settingsAnswer,
    handler: () => describeSettings(context),
  },
  'PATCH /settings': {
    summary: 'Change settings',
    role: 'manager',
    scope: scope.building,
    body: {
      ...editing,
      'associationName?': text(LIMITS.name),
      'contactText?': text(LIMITS.contactText),
      'emergencyPhone?': typedPhone,
      'privacyUrl?': text(LIMITS.link),
      'timeZone?': text(64),
      'meterWindowStart?': integer(1, 31),
      'meterWindowEnd?': integer(1, 31),
      'bank?': bankBody,
    },
    returns: settingsAnswer,
    handler(request) {
      const { clientId: _clientId, ...changes } = request.body;
      return context.writeOnce(request, 'change of settings', (tx) => editSettings(context, tx, changes));
    },
  },
});

const staffRoutes = ({ db, writeOnce }) => ({
  'GET /staff': {
    summary: 'Dispatchers and managers',
    role: 'manager',
    scope: scope.building,
    query: paging(100),
    returns: page(staffAnswer),
    async handler({ query }) {
      const staff = db.selectFrom('users').selectAll().where('role', '!=', 'resident');
      const { items, next } = await selectPage(staff, query, { createdAt: 'string', id: 'string' });
      return { items: items.map(presentStaff), next };
    },
  },
  'PUT /staff': {
    summary: 'Give a phone a role; `resident` takes a staff role away',
    role: 'manager',
    scope: scope.building,
    body: { ...editing, phone: typedPhone, role: oneOf(ROLES) },
    returns: staffAnswer,
    handler(request) {
      const { phone, role, version } = request.body;
      return writeOnce(request, 'change of a role', (tx) => setRole(tx, phoneOrRefuse(phone), role, version));
    },
  },
});

export default function building(context) {
  const groups = [accountRoutes, settingsRoutes, staffRoutes, apartmentRoutes, linkRoutes];
  return {
    routes: Object.assign({}, ...groups.map((routesOf) => routesOf(context))),
    jobs: [
      {
        name: 'redate links from the future',
        every: '* * * * *',
        run: () => redateLinksFromTheFuture(context),
      },
    ],
  };
}
