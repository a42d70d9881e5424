import type { ToolCall } from '../../_shared/domain/assistant/request.ts';
import type { ToolName } from '../tools/index.ts';
import { factsOf, type Speaker } from './rules/facts.ts';
import { readCommand } from './draft-arguments.ts';
import type { Directory } from './names.ts';
import { is, isIdle, isUnknown, type Part, type Sign, textOf } from './parts.ts';
import { isQuestionTool, readQuestion } from './question-arguments.ts';
import { draftFor, screenFor } from './rules/commands.ts';
import { hintFor, offersFor, questionFor } from './rules/questions.ts';
import { readSentence } from './sentence.ts';

/** More than a reply takes, so that it can say that it left some out. */
const MOST_READINGS = 10;

const EXCLUSION = /\b(selain|kecuali|bukan|except|excluding|besides|other than|apart from) \w/;

interface Reading {
  /** What to run, or with `isUnsure` what to offer. */
  calls: ToolCall[];
  isUnsure?: boolean;
  /** The parts that no call accounts for. */
  left: Part[];
}

/** One call for each value of an argument that has several: "Budi and Agus". */
function ask(tool: ToolName, parts: Part[], inherited = {}): Reading {
  const { values, left } = readQuestion(tool, parts);
  const each = Object.entries(values).reduce<ToolCall['args'][]>(
    (sofar, [arg, options]) =>
      sofar
        .flatMap((args) => options.map((value) => ({ ...args, [arg]: value })))
        .slice(0, MOST_READINGS),
    [inherited],
  );
  return { calls: each.map((args) => ({ tool, args })), left };
}

/** "My hours and my pay last month" is two questions, which share whom and when they ask about. */
function askTwo(parts: Part[], speaker: Speaker): Reading | undefined {
  const SHARED: Sign[][] = [['period'], ['me', 'personName', 'who']];
  for (const [index, part] of parts.entries()) {
    if (!is(part, 'and') && !/[,;?.\n]/.test(part.text.slice(-1) + part.gap)) continue;
    const halves = [parts.slice(0, index + 1), parts.slice(index + 1)];
    const readings = halves.flatMap((half) => {
      const lacking = SHARED.filter((signs) => !half.some((each) => is(each, ...signs))).flat();
      const whole = [...half, ...parts.filter((each) => is(each, ...lacking))];
      const tool = questionFor(factsOf(whole, speaker));
      const reading = tool && ask(tool, whole);
      return reading
        ? [{ ...reading, left: reading.left.filter((each) => half.includes(each)) }]
        : [];
    });
    if (new Set(readings.map(({ calls }) => calls[0]?.tool)).size === 2) {
      return {
        calls: readings.flatMap(({ calls }) => calls),
        left: readings.flatMap(({ left }) => left),
      };
    }
  }
}

function read(parts: Part[], speaker: Speaker, previous?: ToolCall): Reading {
  const facts = factsOf(parts, speaker);
  const only = (tool: ToolName, args = {}) => ({ calls: [{ tool, args }], left: [] });

  const draft = draftFor(facts);
  if (draft) return only(draft, readCommand(draft, parts));
  const screen = screenFor(facts);
  if (screen) return only('open_screen', { screen });

  const asked = questionFor(facts);
  const tool = asked ?? hintFor(facts);
  const goesOn = /^(kalau|kalo|klo|dan|terus|trus|and|(what|how) about) /.test(textOf(parts));
  if (
    previous &&
    isQuestionTool(previous.tool) &&
    (asked ? goesOn && asked === previous.tool : goesOn || !tool)
  ) {
    const followUp = ask(previous.tool, parts, previous.args);
    if (followUp.left.length === 0 && (goesOn || !parts.every(isIdle))) return followUp;
  }

  if (tool === 'help' || (!tool && parts.every(isIdle) && !offersFor(facts))) {
    return only('help', facts.has('thanks') ? { show: 'nothing' } : {});
  }
  if (!tool) {
    const calls = (offersFor(facts) ?? []).flatMap((each) => ask(each, parts).calls.slice(0, 1));
    return { calls, isUnsure: true, left: [] };
  }
  const reading = ask(tool, parts);
  // No tool has a negative filter, and ignoring the word would return the opposite of what was asked.
  if (EXCLUSION.test(textOf(parts))) {
    return { ...only(tool), isUnsure: true };
  }
  return (reading.left.every(isUnknown) ? undefined : askTwo(parts, speaker)) ?? reading;
}

/** Reads a message by rules alone. `previous` is what the last message asked, for "and yesterday?". */
export function understand(
  message: string,
  directory: Directory,
  speaker: Speaker,
  previous?: ToolCall,
) {
  const { parts, guesses } = readSentence(message, directory, speaker.today);
  const { calls, isUnsure = false, left } = read(parts, speaker, previous);
  const given = calls.flatMap(({ args }) => Object.values(args)).join(' ');
  const isDraft = calls.some(({ tool }) => tool.startsWith('draft_'));
  return {
    calls,
    isUnsure,
    isWhole: !isUnsure && left.length + guesses.length === 0 && !parts.some(isUnknown),
    wantsChange: !isDraft && parts.some((part) => is(part, 'change')),
    leftOut: left.filter((part) => !is(part, 'change')).map(({ typed }) => typed),
    // A draft keeps its note as it was typed, so only the guesses that became arguments matter.
    guesses: guesses.filter(({ text }) => !isDraft || given.split(' ').includes(text)),
  };
}

export type Understanding = ReturnType<typeof understand>;
