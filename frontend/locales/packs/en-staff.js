import building from '../en/building';
import imports from '../en/imports';
import metersStaff from '../en/metersStaff';
import moneyStaff from '../en/moneyStaff';
import newsStaff from '../en/newsStaff';
import requestsStaff from '../en/requestsStaff';
import status from '../en/status';

export default { building, imports, metersStaff, moneyStaff, newsStaff, requestsStaff, status };
