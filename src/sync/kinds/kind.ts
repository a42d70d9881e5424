export interface QueuedKind<Payload> {
  /** Must be safe to repeat. `sentAt` is the phone's time now. */
  send(payload: Payload, sentAt: number): Promise<unknown>;
  /**
   * What it is to the user: an `action` of theirs, a `part` of the action that it comes after, or
   * `upkeep` that they did not ask for.
   */
  role: 'action' | 'part' | 'upkeep';
  /** The kept file that it uploads. Files go by themselves, so that none holds up a clock-out. */
  file?(payload: Payload): string;
}

export const queuedKind = <Payload>(kind: QueuedKind<Payload>) => kind;
