import { CalculationScreen } from '../../screens/Deadlines/CalculationScreen';
import { SavedCalculationsScreen } from '../../screens/Deadlines/SavedCalculationsScreen';

export const DEADLINE_ROUTES = {
  SavedCalculations: SavedCalculationsScreen,
  Calculation: CalculationScreen,
};
