import { clientFor } from './client.js';

export const MANAGER_PHONE = '+79990000001';

/**
 * Arranges a building through the real API, on a server where MANAGER_PHONE is a manager.
 * `codeFor(phone)` gives the sign-in code last sent. A person is a client with `id`, `phone` and `token`.
 */
export async function arrangePeople(url, codeFor) {
  const anonymous = clientFor(url);
  let phones = 0;
  let apartments = 0;
  const newPhone = () => `+7998${String(++phones).padStart(7, '0')}`;

  async function signIn(phone = newPhone()) {
    await anonymous.post('/auth/code', { phone });
    const { token, user } = await anonymous.post('/auth/verify', { phone, code: await codeFor(phone) });
    return { ...clientFor(url, token), id: user.id, phone };
  }

  const manager = await signIn(MANAGER_PHONE);

  function addApartment(fields) {
    const number = String(++apartments);
    return manager.post('/apartments', {
      number,
      areaM2: 54.3,
      accountNo: number.padStart(6, '0'),
      ...fields,
    });
  }

  const link = (apartment, phone, kind = 'owner') =>
    manager.post(`/apartments/${apartment.id}/residents`, { phone, kind });

  return {
    anonymous,
    manager,
    newPhone,
    signIn,
    addApartment,
    link,
    unlink: (apartment, person) => manager.delete(`/apartments/${apartment.id}/residents/${person.id}`),

    /** A signed-in resident of that apartment, or of a new one; it is their `apartment`. */
    async addResident(apartment, { phone = newPhone(), kind } = {}) {
      const home = apartment ?? (await addApartment());
      await link(home, phone, kind);
      return { ...(await signIn(phone)), apartment: home };
    },

    async addStaff(role = 'dispatcher') {
      const phone = newPhone();
      await manager.put('/staff', { phone, role });
      return signIn(phone);
    },
  };
}
