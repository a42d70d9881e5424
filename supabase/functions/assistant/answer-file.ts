import type { Reply } from '../_shared/domain/assistant/reply.ts';
import type { Attachment } from '../_shared/domain/attachments.ts';
import { answerText, type Conversation } from './answer-text.ts';
import type { Caller } from './caller.ts';
import { readFile } from './files/read-file.ts';
import { isGrounded } from './servers/grounding.ts';
import { askAboutFile } from './servers/model.ts';
import { transcribe } from './servers/speech.ts';
import { runCalls } from './tools/run.ts';

async function download({ path }: Attachment, { client }: Caller) {
  const { data, error } = await client.storage.from('files').download(path);
  if (error) throw error;
  return data.arrayBuffer();
}

/** `heard` becomes the message's text. */
export async function answerRecording(
  file: Attachment,
  conversation: Conversation,
): Promise<Reply & { heard?: string }> {
  const { caller, speech, signal } = conversation;
  const { t, language } = caller;
  if (!speech) {
    return {
      text: t(
        'Your recording is kept, but I cannot listen to it: voice needs a speech server, and none is set up. Please type instead.',
        'Rekaman Anda tersimpan, tetapi belum bisa saya dengarkan: pesan suara butuh server pengenal suara, dan itu belum dipasang. Silakan ketik saja.',
      ),
    };
  }
  const heard = await transcribe(
    speech,
    { name: file.path, bytes: await download(file, caller), language },
    signal,
  );
  return /[\p{L}\d]/u.test(heard)
    ? { ...(await answerText(heard, conversation)), heard }
    : {
        text: t(
          'I heard no words. Try again closer to the microphone.',
          'Tidak ada kata yang terdengar. Coba lagi lebih dekat ke mikrofon.',
        ),
      };
}

async function remarkOn(
  asked: { question: string; file: string },
  { caller, model, signal }: Conversation,
) {
  const { t } = caller;
  const prose = model && (await askAboutFile(model, asked, caller, signal).catch(console.error));
  return prose && isGrounded(prose, `${asked.question}\n${asked.file}`)
    ? `${t('A language model reads the file this way:', 'Menurut model bahasa yang membaca berkas ini:')}\n${prose}`
    : t(
        'I went by the file alone, not by your message.',
        'Saya hanya membaca berkasnya, bukan pesan yang menyertainya.',
      );
}

export async function answerDocument(
  file: Attachment,
  question: string,
  conversation: Conversation,
): Promise<Reply> {
  const { caller } = conversation;
  const { client, company, permissions, language } = caller;
  const { reply, text, bill } = await readFile(new Uint8Array(await download(file, caller)), {
    client,
    companyId: company.id,
    companyName: company.name,
    permissions,
    language,
  });
  const { draft, form } = bill
    ? await runCalls([{ tool: 'draft_bill', args: { ...bill } }], caller)
    : reply;
  const remark = question && text && (await remarkOn({ question, file: text }, conversation));
  return { ...reply, draft, form, text: [reply.text, remark].filter(Boolean).join('\n\n') };
}
