import { z } from 'zod';
import { grouped } from '../../../_shared/domain/amounts.ts';
import { type Draft, draft } from '../../../_shared/domain/assistant/draft.ts';
import type { Field } from '../../../_shared/domain/assistant/reply.ts';
import { day as anyDay } from '../../../_shared/domain/fields.ts';
import type { Day } from '../../../_shared/domain/time.ts';
import { type Entry, matchNames } from '../../language/names.ts';
import { periodOf } from '../../language/periods.ts';
import { wordsOf } from '../../language/tokens.ts';
import { text } from '../arguments.ts';
import { type Answer, type Asking, defineTool, type Tool } from '../tool.ts';
import { tookAs } from '../wording.ts';

type Typed<Name extends string> = Partial<Record<Name, string>>;

/** Each method adds a field, and gives its value if the argument settles it. A default is for none given. */
function formOf<Name extends string>(args: Typed<Name>, asking: Asking) {
  const { t, note, today } = asking;
  const fields: Field[] = [];
  const unsettled = new Set<string>();

  function reject(name: Name, why?: string) {
    unsettled.add(name);
    if (why) note(why);
  }

  function typed<Value extends string | number>(
    type: Exclude<Field['type'], 'choice'>,
    name: Name,
    label: string,
    rule: z.ZodType<Value>,
    given: string = args[name] ?? '',
  ) {
    const { data } = rule.safeParse(given);
    const shown = data === undefined || !given ? '' : type === 'day' ? String(data) : grouped(data);
    fields.push({
      type,
      name,
      label,
      value: type === 'text' ? given : shown,
      required: !rule.safeParse('').success,
    });
    const was = args[name];
    if (data === undefined)
      reject(
        name,
        was && t(`${label}: I cannot use “${was}”.`, `${label}: “${was}” tidak bisa dipakai.`),
      );
    return data;
  }

  return {
    fields,
    unsettled,
    reject,
    typed,

    /** A deadline may be a period, whose last day it then is. Any other date must be one day. */
    day(
      name: Name,
      label: string,
      { isDeadline = false, usual = '', rule = anyDay as z.ZodType<Day> },
    ) {
      const words = args[name] ?? usual;
      const days = periodOf(wordsOf(words), { today, looks: isDeadline ? 'ahead' : 'back' });
      return typed(
        'day',
        name,
        label,
        rule,
        days && (isDeadline || days.from === days.to) ? days.to : words,
      );
    },

    choice<Item extends Entry>(
      name: Name,
      label: string,
      items: Item[],
      more: { optional?: boolean; usual?: Item } = {},
    ) {
      const only = !more.optional && items.length === 1 ? items[0] : undefined;
      const given = args[name] ?? (more.usual ?? only)?.id ?? '';
      const { found, isExact } = matchNames(given, items);
      const item = found.length === 1 ? found[0] : undefined;
      const options = [...new Set([...(item ? [] : found), ...items])].map(
        ({ id, name: shown }) => ({ value: id, label: shown }),
      );
      fields.push({
        type: 'choice',
        name,
        label,
        options,
        value: item?.id ?? '',
        required: !more.optional,
      });

      if (item && !isExact) note(tookAs(given, item.name, asking));
      if (item || (!given && more.optional)) return item ?? null;
      if (items.length === 0)
        note(
          t(
            `${label}: there is none for you to choose yet.`,
            `${label}: belum ada yang bisa Anda pilih.`,
          ),
        );
      const why =
        found.length > 1
          ? t(
              `${label}: more than one matches “${given}”.`,
              `${label}: ada beberapa yang cocok dengan “${given}”.`,
            )
          : t(
              `${label}: “${given}” is not one that you can choose.`,
              `${label}: “${given}” tidak ada di pilihan Anda.`,
            );
      return reject(
        name,
        given && !z.guid().safeParse(given).success ? why : undefined,
      ) as undefined;
    },
  };
}

type Values = {
  [Kind in Draft['kind']]: { kind: Kind } & Record<
    Exclude<keyof Extract<Draft, { kind: Kind }>, 'id' | 'kind'>,
    unknown
  >;
};

interface DraftTool<Name extends string> extends Pick<Tool, 'title' | 'about' | 'needs'> {
  name: string;
  /** Each argument, described for a model. */
  takes: Record<Name, string>;
  fill(
    form: ReturnType<typeof formOf<Name>>,
    args: Typed<Name> & { draftId: string },
    asking: Asking,
  ): Promise<Values[Draft['kind']] | Answer>;
}

/** A tool that answers with a draft and the form that changes it, or with the form alone. It saves nothing. */
export const draftTool = <Name extends string>({ name, takes, fill, ...tool }: DraftTool<Name>) =>
  defineTool<Typed<string>>({
    ...tool,
    takes: Object.fromEntries(
      Object.entries<string>({ ...takes, draftId: '' }).map(([arg, about]) => [arg, text(about)]),
    ),
    async run(given, asking) {
      const { t, language } = asking;
      const draftId = z.guid().safeParse(given.draftId).data ?? crypto.randomUUID();
      const args = { ...(given as Typed<Name>), draftId };
      const filling = formOf<Name>(args, asking);
      const values = await fill(filling, args, asking);
      if (!('kind' in values)) return values;

      const { fields, unsettled } = filling;
      const form = { title: tool.title[language], fields, call: { tool: name, args: { draftId } } };
      const missing = fields
        .filter((field) => unsettled.has(field.name))
        .map(({ label }) => label)
        .join(', ');
      return missing
        ? { text: t(`Please fill in: ${missing}.`, `Lengkapi dulu: ${missing}.`), form }
        : {
            text: t(
              'Check this draft. Nothing is saved until you confirm it.',
              'Periksa draf ini. Belum tersimpan sampai Anda konfirmasi.',
            ),
            draft: draft.parse({ ...values, id: draftId }),
            form,
          };
    },
  });
