export const settingScreens = {};
