export const MoreScreen = () => null;
export const settingsScreens = {};
