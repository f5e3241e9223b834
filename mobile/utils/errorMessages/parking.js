export const parkingErrorMessages = {};
