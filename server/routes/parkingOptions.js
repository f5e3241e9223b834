export const parkingOptionRoutes = [];
