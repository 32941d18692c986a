export type Fields = Record<string, unknown>;

/** The corrected edit time, version and client of the write that set a field. */
export interface FieldClock {
  time: number;
  version: number;
  client_id: string;
}

/** Keyed by field group. The key `created` applies to every field that has no clock of its own. */
export type FieldClocks = Record<string, FieldClock>;

export interface FieldWrite {
  fields: Fields;
  clock: FieldClock;
  /** The record version that the author had seen. */
  baseVersion: number;
}

/** Columns that are only valid together share one clock. */
const FIELD_GROUPS: Record<string, string> = {
  lat: 'position',
  lng: 'position',
  center_lat: 'center',
  center_lng: 'center',
};

/** Converts a phone's `editedAt` to server time, cancelling the phone's clock offset. */
export function correctEditTime(editedAt: number, sentAt: number, receivedAt: number): number {
  return Math.max(0, Math.min(receivedAt, editedAt + receivedAt - sentAt));
}

/** Splits `write` by last-write-wins per field, and returns the clocks that result. */
export function mergeFields(
  currentClocks: FieldClocks,
  write: FieldWrite,
): { winningFields: Fields; losingFields: Fields; clocks: FieldClocks } {
  const winningFields: Fields = {};
  const losingFields: Fields = {};
  const clocks = { ...currentClocks };
  for (const [column, value] of Object.entries(write.fields)) {
    const group = FIELD_GROUPS[column] ?? column;
    if (isWinningWrite(write, currentClocks[group] ?? currentClocks.created)) {
      winningFields[column] = value;
      clocks[group] = write.clock;
    } else {
      losingFields[column] = value;
    }
  }
  return { winningFields, losingFields, clocks };
}

function isWinningWrite({ clock, baseVersion }: FieldWrite, current: FieldClock | undefined): boolean {
  if (!current) return true;
  return current.version <= baseVersion || current.client_id === clock.client_id || clock.time >= current.time;
}
