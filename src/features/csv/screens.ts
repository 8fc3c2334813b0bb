export const csvScreens = {};
