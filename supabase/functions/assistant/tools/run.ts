import type { Reply } from '../../_shared/domain/assistant/reply.ts';
import type { ToolCall } from '../../_shared/domain/assistant/request.ts';
import { Refusal } from '../../_shared/domain/refusal.ts';
import type { Caller } from '../caller.ts';
import { period } from './arguments.ts';
import { toolNamed } from './index.ts';
import { type Answer, type Argument, type Asking, type Tool, Unclear } from './tool.ts';
import { datesText, joinLines, leftOut, noAccess } from './wording.ts';

/** For a tool that knows no dates. */
const unusablePeriod: ReturnType<typeof period<undefined>> = {
  ...period('back'),
  async read(typed, asking) {
    const asked = await period('back').read(typed, asking);
    if (asked && (asked.from !== asking.today || asked.to !== asking.today)) {
      const dates = datesText(asked, asking);
      asking.note(
        asking.t(
          `This is how it stands now, not for ${dates}.`,
          `Ini keadaan sekarang, bukan untuk ${dates}.`,
        ),
      );
    }
    return asked;
  },
};

/** Fills `settled` with the arguments as they were understood. */
async function answerOf(tool: Tool, settled: ToolCall, asking: Asking): Promise<Answer> {
  const scope = [tool.title[asking.language]];
  const takes: Record<string, Argument<unknown>> = { period: unusablePeriod, ...tool.takes };
  const values: Record<string, unknown> = {};

  for (const [name, typed] of Object.entries(settled.args)) {
    if (Object.hasOwn(takes, name)) continue;
    delete settled.args[name];
    if (typed) asking.note(leftOut(typed, asking));
  }

  for (const [name, argument] of Object.entries(takes)) {
    try {
      values[name] = await argument.read(settled.args[name], asking);
    } catch (error) {
      if (!(error instanceof Unclear)) throw error;
      const choices = error.options.map(({ id, name: label }) => ({
        label,
        call: { ...settled, args: { ...settled.args, [name]: id } },
      }));
      return { scope, text: error.message, choices };
    }
    const written = argument.write?.(values[name]);
    if (written) settled.args[name] = written;
    // After the period, which needs no data, and before any name is looked up.
    if (!asking.may(...(tool.needs ?? []))) return { scope, text: noAccess(asking) };
  }

  try {
    return await tool.run(values, asking);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code === 'invalid') throw error;
    return { scope, text: noAccess(asking) };
  }
}

async function run(call: ToolCall, caller: Caller) {
  const tool = toolNamed(call.tool);
  if (!tool) throw new Refusal('invalid');
  const notes: string[] = [];
  const settled = structuredClone(call);
  const { scope = [], ...reply } = await answerOf(tool, settled, {
    ...caller,
    note: (text) => notes.push(text),
  });
  return { reply, notes, settled, heading: scope.filter(Boolean).join(' · ') };
}

export const MOST_CALLS = 4;

/** One reply to all the calls. Its notes come first, so that no figure is read without them. */
export async function runCalls(
  calls: ToolCall[],
  caller: Caller,
  notes: string[] = [],
): Promise<Reply> {
  // A reply has room for one draft.
  const [draft] = calls.filter(({ tool }) => tool.startsWith('draft_'));
  const kept = calls
    .filter((call) => call === draft || !call.tool.startsWith('draft_'))
    .slice(0, MOST_CALLS);
  const results = await Promise.all(kept.map((call) => run(call, caller)));

  const allNotes = new Set([...notes, ...results.flatMap((result) => result.notes)]);
  if (kept.length < calls.length) {
    allNotes.add(
      caller.t(
        'I did only part of that. Send the rest by itself.',
        'Baru sebagian yang saya kerjakan. Kirim sisanya terpisah.',
      ),
    );
  }
  const paragraphs = [[...allNotes], ...results.map(({ heading, reply }) => [heading, reply.text])];
  const tables = results.flatMap(({ heading, reply }) =>
    (reply.tables ?? []).map((table) =>
      kept.length > 1
        ? { ...table, title: [heading, table.title].filter(Boolean).join(' · ') }
        : table,
    ),
  );
  const choices = results.flatMap(({ reply }) => reply.choices ?? []);

  return {
    ...Object.assign({}, ...results.map(({ reply }) => reply).reverse()),
    text: paragraphs
      .map((lines) => joinLines(...lines))
      .filter(Boolean)
      .join('\n\n'),
    tables: tables.length > 0 ? tables : undefined,
    choices: choices.length > 0 ? choices : undefined,
    answers: results.map(({ settled }) => settled),
  };
}
