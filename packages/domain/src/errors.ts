import { z } from 'zod';

export const errorCodeSchema = z.enum([
  // Requests
  'invalid_input',
  'not_found',
  'body_too_large',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  // Accounts
  'unauthenticated',
  'session_expired',
  'invalid_credentials',
  'email_taken',
  'email_not_verified',
  'invalid_code',
  'code_expired',
  // Workspaces
  'not_a_member',
  'permission_denied',
  'already_a_member',
  'owner_must_transfer',
  'name_mismatch',
  // Plans
  'workspace_limit',
  'member_limit',
  'project_limit',
  'link_limit',
  'purchases_unavailable',
  'purchase_invalid',
  'purchase_in_use',
  // Sync
  'record_deleted',
  'invalid_reference',
  'status_conflict',
  'invalid_transition',
  'client_id_taken',
  'stale_epoch',
  // Measurements
  'too_few_points',
  'edges_cross',
  'zero_area',
  // Files
  'file_empty',
  'file_truncated',
  'file_type_unsupported',
  'file_too_large',
  'too_many_pixels',
  'hash_mismatch',
  'media_conflict',
  'storage_full',
  'tile_source_unavailable',
  // Links
  'link_unavailable',
  'report_not_uploaded',
  'report_exceeds_link',
  // Raised on the phone only
  'network_unavailable',
  'file_missing',
  'cancelled',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});

/** `message` is technical. The app maps `code` to the text that users see. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal_error';
}

/** Parses `input` with `schema`. Throws `invalid_input` with the path of each invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const details = result.error.issues
    .slice(0, 5)
    .map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`);
  throw new AppError('invalid_input', details.join('; '));
}
