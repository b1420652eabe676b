import { ROUTES } from '@/shared/routes';
import { MeasurementsScreen } from './screens/MeasurementsScreen';

export { MaintenanceOffer } from './components/MaintenanceOffer';
export { ProgressPrefetcher } from './components/ProgressPrefetcher';
export { WeightTrendCard } from './components/WeightTrendCard';
export { ProgressScreen } from './screens/ProgressScreen';

export const progressScreens = { [ROUTES.measurements]: MeasurementsScreen };
