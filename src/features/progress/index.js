export const ProgressScreen = () => null;
export const WeightTrendCard = () => null;
export const MaintenanceOffer = () => null;
export const progressScreens = {};
