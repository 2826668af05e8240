import { fileForm } from '../../../testing/client.js';
import { MANAGER } from '../callers.js';
import { sending } from '../calls.js';

export const routes = ({ home }) => ({
  'POST /imports/register': [MANAGER, sending(fileForm('apartment,area\n800,31.5'))],
  'POST /imports/bills': [MANAGER, sending(fileForm(`${home.number},2027-01,water,84050`))],
});
