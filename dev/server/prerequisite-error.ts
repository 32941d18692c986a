/** A missing prerequisite. Entry points print only its message. */
export class PrerequisiteError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exit(1);
}
