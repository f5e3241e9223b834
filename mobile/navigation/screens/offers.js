export const offerScreens = [];
