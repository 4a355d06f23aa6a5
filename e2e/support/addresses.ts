export const APP_PORT = 8200;
export const API_PORT = 8201;

export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
