import type { ToolCall } from '@domain/assistant/request';
import type { FileFacts } from '@domain/attachments';
import type { Key } from './store';

export interface Question {
  id: string;
  at: number;
  text: string;
  call?: ToolCall;
  file?: FileFacts;
  recordingMs?: number;
}

/** What a member asked on this phone and has had no reply to, oldest first. */
export const questionsKey = (memberId: string): Key<Question[]> => `questions/${memberId}`;
