/** Whether `error` is a Node.js or PostgreSQL error with one of `codes`. */
export function hasSystemErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
