// Serves a small sample building to the jest test that forks it, since jest can't load the server's modules.
import { startSampleBuilding } from '../../bench/support/building.js';

const building = await startSampleBuilding({ apartments: 16, years: 1 });
const { url, manager, residents } = building;

process.on('disconnect', () => building.close());
process.on('message', async ({ id, token, method, path, body }) => {
  const person = [manager, ...residents].find((other) => other.token === token);
  const { status, body: data } = await person.request(method, new URL(path, url), body);
  process.send({ id, status, data });
});
process.send({ manager: manager.token, residents: residents.map(({ token }) => token) });
