import { ROUTES } from '@/shared/routes';
import { FlexEventEditorScreen } from './screens/FlexEventEditorScreen';
import { FlexPlannerScreen } from './screens/FlexPlannerScreen';

export { FlexNotice } from './components/FlexNotice';
export { PlanFlexLink } from './components/PlanFlexLink';

export const flexScreens = {
  [ROUTES.flexPlanner]: FlexPlannerScreen,
  [ROUTES.flexEventEditor]: FlexEventEditorScreen,
};
