export { describeViewer } from './account.js';
export { addApartments, apartmentsByAccount, apartmentsByKey, updateApartments } from './apartments.js';
export {
  activeLinks,
  addLinks,
  apartmentsWithApp,
  endLinks,
  linkResident,
  linksOfApartments,
  newLinksAmong,
  updateLinks,
} from './links.js';
export { isKnownPhone, noteSignIn, phoneOrRefuse, setRole, userWithPhone } from './users.js';
