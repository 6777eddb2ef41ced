const API_PORT = Number(process.env.API_PORT ?? 8000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);

module.exports = { API_PORT, METRO_PORT, PREVIEW_PORT };
