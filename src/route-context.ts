/** The route files, which Metro lists at build time. */
export const routeContext = require.context('./app', true, /\.tsx$/);
