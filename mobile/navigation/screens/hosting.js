export const hostingScreens = [];
