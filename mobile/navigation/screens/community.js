export const communityScreens = [];
