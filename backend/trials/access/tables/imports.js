import { fileForm } from '../../../testing/client.js';
import { MANAGER } from '../callers.js';
import { sending } from '../calls.js';

export const routes = ({ home }) => ({
  'POST /imports/register': [MANAGER, sending(fileForm('apartment,area\n800,31.5'))],
  'POST /imports/bills': [MANAGER, sending(fileForm(`${home.number},2027-01,water,84050`))],
  'POST /imports/readings': [MANAGER, sending(fileForm(`apartment,gas\n${home.number},12`))],
  'POST /imports/payments': [MANAGER, sending(fileForm('date,account,amount\n2027-01-10,77001,500'))],
});
