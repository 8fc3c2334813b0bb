export const timeScreens = {};
