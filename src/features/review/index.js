import { ROUTES } from '@/shared/routes';
import { ReviewDetailScreen } from './screens/ReviewDetailScreen';
import { ReviewsScreen } from './screens/ReviewsScreen';

export { ReviewBanner } from './components/ReviewBanner';
export { ReviewGenerator } from './components/ReviewGenerator';

export const reviewScreens = {
  [ROUTES.reviews]: ReviewsScreen,
  [ROUTES.reviewDetail]: ReviewDetailScreen,
};
