import building from '../ru/building';
import imports from '../ru/imports';
import metersStaff from '../ru/metersStaff';
import moneyStaff from '../ru/moneyStaff';
import newsStaff from '../ru/newsStaff';
import requestsStaff from '../ru/requestsStaff';
import status from '../ru/status';

export default { building, imports, metersStaff, moneyStaff, newsStaff, requestsStaff, status };
