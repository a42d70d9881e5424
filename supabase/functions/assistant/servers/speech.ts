import { z } from 'zod';
import { contentTypeOf, extensionOf } from '../../_shared/domain/attachments.ts';
import type { Language } from '../../_shared/domain/assistant/request.ts';
import { post, type Server } from './http.ts';

const transcript = z.object({ text: z.string() });

/** What was said, or nothing. */
export async function transcribe(
  server: Server,
  recording: { name: string; bytes: ArrayBuffer; language: Language },
  signal: AbortSignal,
) {
  const { name, bytes, language } = recording;
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: contentTypeOf(name) }), `voice.${extensionOf(name)}`);
  form.set('model', server.model);
  form.set('language', language);
  form.set('response_format', 'json');
  const { text } = await post(server, '/audio/transcriptions', form, transcript, signal);
  // Whisper names what is not speech in brackets, such as [BLANK_AUDIO].
  return text
    .replace(/\[[^\]]{0,40}\]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, 2000);
}
