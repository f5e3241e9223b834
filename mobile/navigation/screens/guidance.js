export const guidanceScreens = [];
