export const PROJECT_ROUTES = {};
