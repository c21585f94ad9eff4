export const DEADLINE_ROUTES = {};
