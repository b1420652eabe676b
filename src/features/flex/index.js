export const FlexNotice = () => null;
export const PlanFlexLink = () => null;
export const flexScreens = {};
