import { ROUTES } from '@/shared/routes';
import { DisclaimerScreen } from './screens/DisclaimerScreen';
import { LicencesScreen } from './screens/LicencesScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProfileEditorScreen } from './screens/ProfileEditorScreen';
import { TargetEditorScreen } from './screens/TargetEditorScreen';

export { BodyFields } from './components/BodyFields';
export { ChoiceField } from './components/ChoiceField';
export { DisclaimerCard } from './components/DisclaimerCard';
export { PlanExplanation } from './components/PlanExplanation';
export { TargetsLine } from './components/TargetsLine';
export { TargetTiles } from './components/TargetTiles';
export { createProfileFormSchema, createProfileFormValues } from './profileForm';
export { ACTIVITY_OPTIONS, GOAL_OPTIONS, UNIT_OPTIONS } from './profileOptions';
export { MoreScreen } from './screens/MoreScreen';

export const settingsScreens = {
  [ROUTES.profileEditor]: ProfileEditorScreen,
  [ROUTES.targetEditor]: TargetEditorScreen,
  [ROUTES.disclaimer]: DisclaimerScreen,
  [ROUTES.privacy]: PrivacyScreen,
  [ROUTES.licences]: LicencesScreen,
};
