import axios, { type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Without an HTTP or HTTPS `apiUrl`, every request rejects and nothing is sent. */
export function createHttpClient(apiUrl: string | undefined): AxiosInstance {
  const client = axios.create({ baseURL: apiUrl, withCredentials: false });
  client.interceptors.request.use((config) => {
    if (!/^https?:\/\/\S+$/.test(apiUrl ?? '')) throw new Error(`apiUrl "${apiUrl}" is not an HTTP URL.`);
    return config;
  });
  return client;
}
