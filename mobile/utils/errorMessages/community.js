export const communityErrorMessages = {};
