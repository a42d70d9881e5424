export interface QueuedKind<Payload> {
  /** Must be safe to repeat. `sentAt` is the phone's time now. */
  send(payload: Payload, sentAt: number): Promise<unknown>;
  /**
   * What it is to the user: an `action` of theirs, a `part` of the action that it comes after, or
   * `upkeep` that they did not ask for.
   */
  role: 'action' | 'part' | 'upkeep';
  lane?: 'clock';
  /** The kept file that it uploads. */
  file?(payload: Payload): string;
}

/** Each lane goes by itself, so that no other record or file holds up a clock-out. */
export type Lane = 'clock' | 'records' | 'files';

export const laneOf = (kind: QueuedKind<unknown>): Lane =>
  kind.lane ?? (kind.file ? 'files' : 'records');

export const queuedKind = <Payload>(kind: QueuedKind<Payload>) => kind;
