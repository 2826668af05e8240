import { startBuilding } from './building.js';
import { STAND_IN, issueBill, loadRegister } from './money.js';

/** A building with one resident, whose account is 000012, and calls about their money. */
export async function startAccount(t, options = { env: STAND_IN }) {
  const building = await startBuilding(t, options);
  const apartment = await building.addApartment({ accountNo: '000012' });
  const resident = await building.addResident(apartment);
  const own = (what, person = resident) => person.get(`/apartments/${apartment.id}/${what}`);
  return {
    building,
    apartment,
    resident,
    manager: building.manager,
    own,
    issue: (fields) => issueBill(building, apartment, fields),
    statusOf: async (bill) => (await resident.get(`/bills/${bill.id}`)).status,
    register: (payments, more) =>
      loadRegister(
        building,
        payments.map((payment) => ({ accountNo: '12', paidOn: '2027-01-10', ...payment })),
        more,
      ),
    /** The amount due and the credit. */
    async standing(person) {
      const { dueKop, creditKop } = await own('balance', person);
      return [dueKop, creditKop];
    },
  };
}

export const outcomesOf = ({ results }) => results.map(({ outcome, reason }) => reason ?? outcome);
