import { GoalScreen } from './GoalScreen';
import { NumberingScreen } from './NumberingScreen';

declare module '../navigation' {
  interface Routes {
    Goal: undefined;
    Numbering: undefined;
  }
}

export const settingScreens = { Goal: GoalScreen, Numbering: NumberingScreen };
