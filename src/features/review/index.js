export const ReviewBanner = () => null;
export const ReviewGenerator = () => null;
export const reviewScreens = {};
