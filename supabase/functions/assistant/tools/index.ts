import type { Choice } from '../../_shared/domain/assistant/reply.ts';
import type { ToolCall } from '../../_shared/domain/assistant/request.ts';
import type { Caller } from '../caller.ts';
import { advances } from './advances.ts';
import { approvals } from './approvals.ts';
import { oneOf } from './arguments.ts';
import { attendance } from './attendance.ts';
import { cashFlow } from './cash-flow.ts';
import { draftAdvance, draftBill, draftExpense } from './drafts/money.ts';
import { draftProduct, draftUsage } from './drafts/stock.ts';
import { draftTask } from './drafts/task.ts';
import { expenses } from './expenses.ts';
import { hours } from './hours.ts';
import { invoicesAndBills } from './invoices.ts';
import { myLeave } from './leave.ts';
import { pay } from './pay.ts';
import { projects } from './projects.ts';
import { schedule } from './schedule.ts';
import { openScreen } from './screens.ts';
import { materialUsage, stock } from './stock.ts';
import { tasks } from './tasks.ts';
import { defineTool, type Tool } from './tool.ts';

const MENU = {
  attendance,
  hours,
  schedule,
  tasks,
  projects,
  stock,
  material_usage: materialUsage,
  approvals,
  my_leave: myLeave,
  pay,
  advances,
  expenses,
  invoices_bills: invoicesAndBills,
  cash_flow: cashFlow,
  draft_expense: draftExpense,
  draft_advance: draftAdvance,
  draft_usage: draftUsage,
  draft_task: draftTask,
  draft_product: draftProduct,
  draft_bill: draftBill,
};

const help: Tool = defineTool({
  title: { en: 'Record something', id: 'Catat sesuatu' },
  about: 'Lists what the assistant can do.',
  takes: { show: oneOf('What to list.', ['questions', 'drafts', 'nothing']) },
  run({ show }, caller) {
    const { t } = caller;
    if (show === 'nothing') return { text: t('You are welcome.', 'Sama-sama.') };
    return show === 'drafts'
      ? { text: t('What shall I draft?', 'Mau mencatat apa?'), choices: menuOf(caller, true) }
      : {
          text: t(
            'Ask in your own words, send a PDF or Excel file, or pick one:',
            'Tanya dengan kata-kata sendiri, kirim berkas PDF atau Excel, atau pilih:',
          ),
          choices: menuOf(caller),
        };
  },
});

export const TOOLS = { ...MENU, open_screen: openScreen, help };

export type ToolName = keyof typeof TOOLS;

export const toolNamed = (name: string) =>
  Object.hasOwn(TOOLS, name) ? TOOLS[name as ToolName] : undefined;

/** The calls that the caller may make, each under its tool's title. */
export const choicesOf = (calls: ToolCall[], { may, language }: Caller): Choice[] =>
  calls.flatMap((call) => {
    const tool = toolNamed(call.tool);
    return tool && may(...(tool.needs ?? [])) ? [{ label: tool.title[language], call }] : [];
  });

export function menuOf(caller: Caller, ofDrafts = false): Choice[] {
  const names = Object.keys(MENU).filter((name) => name.startsWith('draft_') === ofDrafts);
  const toDrafts =
    !ofDrafts && menuOf(caller, true).length > 0
      ? [{ tool: 'help', args: { show: 'drafts' } }]
      : [];
  return choicesOf([...names.map((tool) => ({ tool, args: {} })), ...toDrafts], caller);
}
