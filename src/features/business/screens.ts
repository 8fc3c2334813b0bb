import { BusinessProfileScreen } from './BusinessProfileScreen';

declare module '../navigation' {
  interface Routes {
    BusinessProfile: undefined;
  }
}

export const businessScreens = { BusinessProfile: BusinessProfileScreen };
