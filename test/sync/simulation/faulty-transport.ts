import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { expandWeights } from './random';
import type { Simulation } from './simulation-state';

const sendHttpRequest = axios.getAdapter('http');

const FAULTS = expandWeights([
  [18, 'none'],
  [1, 'dropped_request'],
  [3, 'dropped_response'],
  [1, 'timeout'],
  [1, 'error_before_server'],
  [1, 'error_after_server'],
  [1, 'captive_portal'],
] as const);

/** Returns an axios adapter that injects a fault into about a third of the requests while `hasFaults` is set. */
export function createFaultyAdapter(simulation: Simulation): AxiosAdapter {
  /** The request reaches the server even if the phone stops waiting for it. */
  function startRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const response = sendHttpRequest({ ...config, signal: undefined, maxRedirects: 0 });
    simulation.requests.push(Promise.allSettled([response]));
    return response;
  }

  return async (config) => {
    switch (simulation.hasFaults ? simulation.transportRandom.drawItem(FAULTS) : 'none') {
      case 'dropped_request':
        throw new Error('request dropped');
      case 'dropped_response':
        await startRequest(config);
        throw new Error('response dropped');
      case 'timeout':
        void startRequest(config);
        throw new Error('timeout');
      case 'error_before_server':
        return buildResponse(config, 503, 'Service Unavailable');
      case 'error_after_server':
        await startRequest(config);
        return buildResponse(config, 502, 'Bad Gateway');
      case 'captive_portal':
        return buildResponse(config, 200, '<html><body>Accept the terms to continue</body></html>');
      default:
        return startRequest(config);
    }
  };
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: string): AxiosResponse {
  return { config, status, statusText: '', headers: { 'content-type': 'text/html' }, data };
}
