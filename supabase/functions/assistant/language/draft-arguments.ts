import type { ToolName } from '../tools/index.ts';
import { CATEGORY, isPreamble } from './rules/facts.ts';
import { unitOf } from './figures.ts';
import { is, isUnknown, type Part, type Sign, textOf, typedOf } from './parts.ts';

/** Takes a command apart. What is left in the end is the speaker's own wording. */
function picker(parts: Part[]) {
  const taken = new Set<Part>();
  const before = (part: Part) => parts[parts.indexOf(part) - 1];
  const after = (part: Part) => parts[parts.indexOf(part) + 1];
  const all = (...signs: Sign[]) => parts.filter((part) => !taken.has(part) && is(part, ...signs));

  /** The words that lead up to a part, such as "untuk proyek". */
  function leadOf(part: Part, signs: Sign[]): Part[] {
    const previous = before(part);
    const leads =
      previous &&
      (is(previous, 'link', 'in', 'title', 'record', ...signs) || previous.text === 'the');
    return leads ? [previous, ...leadOf(previous, signs)] : [];
  }

  function take(part: Part | undefined, ...leads: Sign[]) {
    if (part) [part, ...leadOf(part, leads)].forEach((each) => taken.add(each));
    return part?.text;
  }

  return {
    all,
    take,
    before,
    after,
    isLedBy: (part: Part, sign: Sign) => leadOf(part, [sign]).some((each) => is(each, sign)),

    /** Empty, which makes the form ask, when the sentence could mean more than one sum. */
    amount() {
      const [first, second] = all('amount');
      if (!first) return all('number').length > 0 ? '' : undefined;
      const isUnsure = second || all('each', 'rate').length > 0 || is(after(first), 'number');
      return isUnsure ? '' : take(first, 'price');
    },

    /** A name that nobody has is passed on too, so that the answer can say so. */
    name(sign: Sign, marker: Sign) {
      const names = all(sign);
      const unheardOf = all(marker)
        .map(after)
        .find((part) => part && (isUnknown(part) || is(part, 'stranger')));
      const marked = names.find((part) => is(before(part), marker)) ?? unheardOf;
      const part = marked ?? names.findLast((each) => leadOf(each, []).length > 0) ?? names.at(-1);
      if (part && is(after(part), marker)) take(after(part));
      return take(part, marker);
    },

    /** Without the opening words, up to the last of `heads`, that only say what to do. */
    rest(...heads: Sign[]) {
      const left = parts.filter((part) => !taken.has(part));
      const start = left.findIndex(
        (part) => !isPreamble(part) && !is(part, 'record', 'new', 'tell', ...heads),
      );
      const head = left.slice(0, Math.max(start, 0)).findLastIndex((part) => is(part, ...heads));
      const own = start < 0 ? [] : left.slice(head < 0 ? start : head + 1);
      while (
        is(own[0], 'link', 'new', 'me') ||
        (own[0]?.plain === 'buat' && !heads.includes('task'))
      )
        own.shift();
      while (is(own.at(-1), 'link', 'in', 'filler', 'title', 'thanks', 'record')) own.pop();
      const text =
        typedOf(own) + (/^[)"”%]/.exec(own.at(-1)?.gap ?? '')?.[0].replace(/["”]/, '') ?? '');
      return text.charAt(0).toUpperCase() + text.slice(1) || undefined;
    },
  };
}

type Picker = ReturnType<typeof picker>;
type Args = Record<string, string | undefined>;

const COMMANDS: Partial<Record<ToolName, (words: Picker) => Args>> = {
  draft_expense({ all, take, amount, name, rest }) {
    const [kind] = all(...CATEGORY);
    return {
      amount: amount(),
      category: CATEGORY.find((sign) => is(kind, sign)) ?? (all('productName')[0] && 'materials'),
      project: name('projectName', 'project'),
      date: take(all('period')[0]),
      note: rest('expense', 'claim', 'spend'),
    };
  },

  draft_advance: ({ all, amount, rest }) => ({
    amount: amount(),
    person: all('personName')[0]?.text,
    note: rest('advance', 'borrow', 'money'),
  }),

  draft_usage({ all, take, name, rest, before }) {
    // In "semen 50 kg 5 sak" a weight names the product. So does a bare number, as in "besi 10".
    const counts = all('count');
    const units = counts.filter((part) => is(part, 'quantity'));
    const packs = units.filter(({ text }) => !/ (kg|liter|m)$/.test(text));
    const [count, another] = [packs, units, counts].find((each) => each.length > 0) ?? [];
    const isStore = (part: Part) => !is(part, 'projectName') || is(before(part), 'store', 'from');
    const args = {
      qty: another ? '' : take(count),
      warehouse: take(all('warehouseName').find(isStore), 'store'),
      project: name('projectName', 'project'),
      date: take(all('period')[0]),
    };
    const named =
      all('productName', 'code').length > 0 && all('productName', 'code', 'quantity', 'number');
    return {
      ...args,
      product: named ? textOf(named) : rest('use', 'usage', 'materials', 'product'),
    };
  },

  draft_task({ all, take, name, rest, isLedBy }) {
    const periods = all('period');
    const dueDate = take(
      periods.find((part) => isLedBy(part, 'due')) ?? periods.at(-1),
      'due',
      'done',
    );
    const assignee = name('personName', 'title');
    const whole = rest('task', 'job', 'assign');
    const project = name('projectName', 'project');
    // In "cat pagar" the fence is what to paint, even if a project is named after one.
    return /^\S+ \S+$/.test(whole ?? '')
      ? { dueDate, assignee, title: whole }
      : { dueDate, assignee, project, title: rest('task', 'job', 'assign') };
  },

  draft_product({ all, take, rest, after, isLedBy }) {
    const [marker] = all('product').filter(({ text }) => text === 'sku');
    const sku = (marker && after(marker)) ?? all('code')[0];
    const minimum = all('number', 'quantity').find((part) => isLedBy(part, 'low'));
    const unit = all('unit').at(-1);
    take(sku, 'product');
    take(unit, 'each');
    return {
      sku: sku?.typed,
      unit: unit && unitOf(unit.text) && unit.typed,
      minQty: take(minimum, 'low', 'stock')?.split(' ')[0],
      unitCost: all('amount').length > 1 ? '' : take(all('amount')[0], 'price', 'cost', 'each'),
      name: rest('product'),
    };
  },

  draft_bill({ all, take, amount, name, rest, before, isLedBy }) {
    const numbered = all('number', 'code').find((part) =>
      /^(no|nomor|number)$/.test(before(part)?.text ?? ''),
    );
    const number = numbered ?? all('code')[0];
    take(number, 'not', 'filler');
    return {
      number: number?.typed,
      dueDate: take(
        all('period').find((part) => isLedBy(part, 'due')),
        'due',
      ),
      date: take(all('period')[0]),
      total: amount(),
      project: all('project').length > 0 ? name('projectName', 'project') : undefined,
      party: rest('bill', 'invoice', 'debt', 'supplier', 'present', 'inflow'),
    };
  },
};

export function readCommand(tool: ToolName, parts: Part[]) {
  const args = Object.entries(COMMANDS[tool]?.(picker(parts)) ?? {});
  return Object.fromEntries(args.filter((arg): arg is [string, string] => arg[1] !== undefined));
}
