export { WeightTrendCard } from './components/WeightTrendCard';

export const ProgressScreen = () => null;
export const MaintenanceOffer = () => null;
export const progressScreens = {};
