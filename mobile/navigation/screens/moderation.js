export const moderationScreens = [];
