module.exports = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8080),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
};
