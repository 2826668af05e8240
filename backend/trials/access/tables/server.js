import { ANYONE, SIGNED_IN } from '../callers.js';

export const routes = ({ withId }) => ({
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /events': [SIGNED_IN, () => ({ query: { after: 0 } })],
  'POST /attempts/close': [SIGNED_IN, () => ({ body: withId() })],
});
