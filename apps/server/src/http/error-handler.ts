import { AppError, type ErrorCode } from '@site-inspection/domain/errors';
import type { ErrorRequestHandler } from 'express';
import { hasSystemErrorCode } from '../system-errors';

const DISK_FULL_SQLSTATE = '53100';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_input: 400,
  not_found: 404,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  unauthenticated: 401,
  session_expired: 401,
  invalid_credentials: 401,
  email_taken: 409,
  email_not_verified: 403,
  invalid_code: 400,
  code_expired: 410,
  not_a_member: 403,
  permission_denied: 403,
  already_a_member: 409,
  owner_must_transfer: 409,
  name_mismatch: 400,
  workspace_limit: 402,
  member_limit: 402,
  project_limit: 402,
  link_limit: 402,
  purchases_unavailable: 501,
  purchase_invalid: 422,
  purchase_in_use: 409,
  record_deleted: 410,
  invalid_reference: 422,
  status_conflict: 409,
  invalid_transition: 422,
  client_id_taken: 403,
  stale_epoch: 409,
  too_few_points: 422,
  edges_cross: 422,
  zero_area: 422,
  file_empty: 422,
  file_truncated: 422,
  file_type_unsupported: 415,
  file_too_large: 413,
  too_many_pixels: 413,
  hash_mismatch: 422,
  media_conflict: 409,
  storage_full: 507,
  tile_source_unavailable: 502,
  link_unavailable: 404,
  report_not_uploaded: 409,
  report_exceeds_link: 422,
  network_unavailable: 503,
  file_missing: 404,
  cancelled: 400,
};

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { code, message } = convertToAppError(error);
  const status = STATUS_BY_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (response.headersSent) {
    response.destroy();
    return;
  }
  response.status(status).type('json').set('Cache-Control', 'no-store').json({ error: { code, message } });
};

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (hasSystemErrorCode(error, 'ENOSPC', 'EDQUOT', 'EFBIG', DISK_FULL_SQLSTATE))
    return new AppError('storage_full', 'server storage is full');
  if (hasSystemErrorCode(error, 'ERR_STREAM_PREMATURE_CLOSE')) return new AppError('cancelled', 'client disconnected');
  // Express and its body parsers report a malformed request as an error with a 4xx `status`.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return new AppError(error.status === 413 ? 'body_too_large' : 'invalid_input', error.message);
  }
  return new AppError('internal_error', 'unexpected server error');
}
