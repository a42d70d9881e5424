import { z } from 'zod';
import { rupiahField } from '../../../_shared/domain/amounts.ts';
import { EXPENSE_CATEGORIES, EXPENSE_NAMES } from '../../../_shared/domain/expense-categories.ts';
import { expenseForm } from '../../../_shared/domain/expenses.ts';
import { name, optionalText } from '../../../_shared/domain/fields.ts';
import { matchNames } from '../../language/names.ts';
import { draftTool } from './form.ts';

const AMOUNT = 'Rupiah, exactly as the user wrote it. Leave it out if they gave none.';

const projectChoices = z.object({
  projects: z.array(z.object({ id: z.string(), name: z.string() })),
});

export const draftExpense = draftTool({
  name: 'draft_expense',
  title: { en: 'New expense', id: 'Pengeluaran baru' },
  about: 'Drafts an expense that the user paid, for them to confirm.',
  needs: ['expenses'],
  takes: {
    amount: AMOUNT,
    category: `One of: ${EXPENSE_CATEGORIES.join(', ')}.`,
    project: "The project's name.",
    date: 'YYYY-MM-DD, if not today.',
    note: 'What it was for.',
  },
  async fill(form, _, { t, read, today, language }) {
    const { projects } = await read('expense_choices', {}, projectChoices);
    const categories = EXPENSE_CATEGORIES.map((id) => ({ id, name: EXPENSE_NAMES[id][language] }));
    return {
      kind: 'expense',
      amount: form.typed('rupiah', 'amount', t('Amount', 'Jumlah'), rupiahField),
      category: form.choice('category', t('Category', 'Kategori'), categories)?.id,
      project: form.choice('project', t('Project', 'Proyek'), projects, { optional: true }),
      date: form.day('date', t('Date', 'Tanggal'), {
        usual: today,
        rule: expenseForm(today).shape.date,
      }),
      note: form.typed('text', 'note', t('Note', 'Catatan'), optionalText),
    };
  },
});

export const draftAdvance = draftTool({
  name: 'draft_advance',
  title: { en: 'Request an advance', id: 'Ajukan kasbon' },
  about: "Drafts the user's own request for a cash advance (kasbon), for them to confirm.",
  needs: ['advances'],
  takes: { amount: AMOUNT, note: 'What it is for.', person: 'Whom it is for, if not the user.' },
  async fill(form, { person, amount = '', note = '' }, { t, me, may }) {
    if (person && person !== 'me' && matchNames(person, [me]).found.length === 0) {
      return {
        text: t(
          'I can only draft an advance for you yourself.',
          'Lewat saya, kasbon hanya bisa diajukan untuk Anda sendiri.',
        ),
        choices: [
          {
            label: t('It is for me', 'Untuk saya sendiri'),
            call: { tool: 'draft_advance', args: { amount, note } },
          },
        ],
        link: may('advanceApprove')
          ? { label: t('Record an advance', 'Catat kasbon'), path: '/advances/record' }
          : undefined,
      };
    }
    return {
      kind: 'advance',
      amount: form.typed('rupiah', 'amount', t('Amount', 'Jumlah'), rupiahField),
      note: form.typed('text', 'note', t('What it is for', 'Keperluan'), optionalText),
    };
  },
});

export const draftBill = draftTool({
  name: 'draft_bill',
  title: { en: 'New bill', id: 'Tagihan baru' },
  about: 'Drafts a bill that the company owes a supplier, for the user to confirm.',
  needs: ['finance'],
  takes: {
    party: "The supplier's name.",
    number: "The supplier's number for it.",
    total: AMOUNT,
    date: 'YYYY-MM-DD, if not today.',
    dueDate: 'YYYY-MM-DD.',
    project: "The project's name.",
  },
  async fill(form, _, { t, read, today }) {
    const { projects } = await read('finance_defaults', {}, projectChoices);
    const bill = {
      party: form.typed('text', 'party', t('Supplier', 'Pemasok'), name),
      number: form.typed('text', 'number', t('Number', 'Nomor'), z.string().max(40)),
      total: form.typed('rupiah', 'total', 'Total', rupiahField),
      date: form.day('date', t('Date', 'Tanggal'), { usual: today }),
      dueDate: form.day('dueDate', t('Due date', 'Jatuh tempo'), { isDeadline: true }),
      project: form.choice('project', t('Project', 'Proyek'), projects, { optional: true }),
    };
    if (bill.date && bill.dueDate && bill.dueDate < bill.date) {
      form.reject(
        'dueDate',
        t('It cannot be due before its date.', 'Jatuh tempo tidak boleh sebelum tanggal tagihan.'),
      );
    }
    return { kind: 'bill', ...bill };
  },
});
