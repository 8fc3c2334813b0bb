export const businessScreens = {};
