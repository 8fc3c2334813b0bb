export const projectScreens = {};
