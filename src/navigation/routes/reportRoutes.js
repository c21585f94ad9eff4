import { ReportGroupScreen } from '../../screens/Reports/ReportGroupScreen';
import { SearchScreen } from '../../screens/Search/SearchScreen';

export const REPORT_ROUTES = {
  ReportGroup: ReportGroupScreen,
  Search: SearchScreen,
};
