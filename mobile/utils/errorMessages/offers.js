export const offerErrorMessages = {};
