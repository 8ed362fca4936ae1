export function getPorts() {
  return {
    api: Number(process.env.API_PORT ?? 8000),
    metro: Number(process.env.METRO_PORT ?? 8081),
    preview: Number(process.env.PREVIEW_PORT ?? 5173),
  };
}
