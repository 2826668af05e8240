export { describeViewer } from './account.js';
export { addApartments, apartmentsByKey } from './apartments.js';
export { activeLinks, addLinks, newLinksAmong } from './links.js';
export { isKnownPhone, phoneOrRefuse, setRole, userWithPhone } from './users.js';
