export const mapDataRoutes = [];
