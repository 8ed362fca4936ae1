export const API_URL = import.meta.env.API_URL;
