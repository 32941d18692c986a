import { type DestinationStream, type Logger, pino } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // A PostgreSQL error's `detail` and `where` quote row values. A pool error's `client` holds credentials.
  return pino({ level, redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true } }, destination);
}
