export { acceptMissingPhotos } from './missing-photos.js';
export { statusReport } from './report.js';
