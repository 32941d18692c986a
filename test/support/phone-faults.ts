import type { InternalAxiosRequestConfig } from 'axios';
import type { TestPhone } from './phone-runtime';

/** Drops each request that `isDropped` selects. Returns the function that ends the fault. */
export function dropRequests(
  { services }: TestPhone,
  isDropped: (request: InternalAxiosRequestConfig) => boolean,
): () => void {
  const interceptors = services.network.http.interceptors.request;
  const interceptorId = interceptors.use((request) => {
    if (isDropped(request)) throw new Error('request dropped');
    return request;
  });
  return () => interceptors.eject(interceptorId);
}

export function dropUploads(phone: TestPhone): () => void {
  return dropRequests(phone, ({ url }) => String(url).includes('/media?'));
}
