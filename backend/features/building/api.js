export { describeViewer } from './account.js';
export { userAnswer, viewerAnswer } from './answers.js';
export { addApartments, apartmentsByKey, replaceResidents, updateApartments } from './apartments.js';
export {
  activeLinks,
  addLinks,
  apartmentsWithApp,
  endLinks,
  linksOfApartments,
  updateLinks,
} from './links.js';
export { knownPhones, noteSignIn, phoneOrRefuse, setRole, typedPhone, userWithPhone } from './users.js';
