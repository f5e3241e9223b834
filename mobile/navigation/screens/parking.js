export const parkingScreens = [];
