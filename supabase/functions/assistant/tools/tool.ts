import type { Named } from '../../_shared/domain/assistant/draft.ts';
import type { Reply } from '../../_shared/domain/assistant/reply.ts';
import type { Words } from '../../_shared/domain/notifications.ts';
import type { Permission } from '../../_shared/domain/permissions.ts';
import type { Caller } from '../caller.ts';

export interface Asking extends Caller {
  /** Says, ahead of the answer, where it is not quite what was asked for. */
  note: (text: string) => void;
}

export interface Argument<Value> {
  /** For a model. */
  about: string;
  values?: readonly string[];
  read: (typed: string | undefined, asking: Asking) => Value | Promise<Value>;
  /** The value as an argument that means the same on any later day. */
  write?(value: Value): string | undefined;
}

export interface Answer extends Reply {
  /** What, whom and when the answer is about, which becomes its first line. */
  scope?: (string | false | null | undefined)[];
}

export interface Tool<Args = Record<string, unknown>> {
  title: Words;
  /** For a model. */
  about: string;
  /** Any one of these. The database checks again. */
  needs?: readonly Permission[];
  takes: { [Name in keyof Args]: Argument<Args[Name]> };
  run(args: Args, asking: Asking): Answer | Promise<Answer>;
}

export const defineTool = <Args>(tool: Tool<Args>) => tool as Tool;

/** An argument that cannot be used as it is. Each option is a value to ask again with. */
export class Unclear extends Error {
  readonly options: Named[];

  constructor(text: string, options: Named[] = []) {
    super(text);
    this.options = options;
  }
}
