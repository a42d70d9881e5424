import { randomUUID } from 'node:crypto';
import { contentTypeOf, extensionOf } from '@domain/attachments';
import { momentOf } from '@domain/attendance';
import { askAdvance, giveAdvance } from './advances';
import { addLabourer, assignAt, establish, grantLeave } from './attendance';
import { addBill, addInvoice, pay, recordCash } from './cash';
import { newCompany, sql } from './company';
import { decideExpense, submitExpense } from './expenses';
import { askLeave, inDays } from './leave';
import { hoursOn, runPayroll, setWage, storeShifts } from './payroll';
import { announce, bucketOf, saveProject, saveTask, setStatus } from './projects';
import { openStock } from './stock';

/** Sends one message to the assistant Edge Function, and returns its reply. */
export async function sendMessage(member, message) {
  const { reply } = await member.invoke('assistant', {
    companyId: member.companyId,
    id: randomUUID(),
    language: 'en',
    text: '',
    ...message,
  });
  return reply;
}

/** Runs a tool directly, as a tapped choice does, without the language parser. */
export const callTool = (member, tool, args = {}) =>
  sendMessage(member, { text: tool, call: { tool, args } });

/** Attaches `bytes` to a new message in the order that the app uses. Returns the message id. */
export async function uploadMessageFile(member, fileName, bytes, text = '') {
  const messageId = randomUUID();
  const extension = extensionOf(fileName);
  await member.call('add_assistant_message', {
    p_company: member.companyId,
    p_id: messageId,
    p_text: text,
  });
  const attachment = await announce(member, 'assistantMessage', messageId, {
    p_name: fileName,
    p_extension: extension,
    p_size: bytes.length,
  });
  const path = `${member.companyId}/${messageId}/${attachment.id}.${extension}`;
  const bucket = await bucketOf(member);
  const { error } = await bucket.upload(path, bytes, { contentType: contentTypeOf(fileName) });
  if (error) throw error;
  return messageId;
}

export const sendFile = async (member, fileName, bytes) =>
  sendMessage(member, { id: await uploadMessageFile(member, fileName, bytes) });

export const getCells = (table) => table.rows.map((row) => row.cells);

/** Returns the reply's text, with line breaks and no-break spaces as plain spaces. */
export const getText = (reply) => reply.text.replace(/\s/g, ' ');

async function seedShift(company, member, dayOffset, hours) {
  const day = inDays(dayOffset);
  const scheduledStart = momentOf(day, '08:00', 'WIB');
  await assignAt(company, member, scheduledStart);
  const [shiftId] = await storeShifts(member, [
    hoursOn(day, hours, { projectId: company.project.id }),
  ]);
  await sql(
    'update shifts set scheduled_start = $2 where id = $1',
    shiftId,
    new Date(scheduledStart),
  );
}

async function seedAttendance(company) {
  const { admin, worker } = company;
  const agus = await addLabourer(company, 'Agus Salim');
  const siti = await addLabourer(company, 'Siti Aminah');
  await establish(company, []);
  for (const member of [worker, agus, siti]) await setWage(admin, member);

  await seedShift(company, worker, -35, '08:00-16:00');
  await seedShift(company, worker, -9, '08:00-16:00');
  await seedShift(company, worker, -1, '08:00-18:00');
  await seedShift(company, agus, -8, '08:00-19:00');
  await seedShift(company, agus, -1, '08:30-16:30');
  await assignAt(company, siti, momentOf(inDays(-1), '08:00', 'WIB'));
  await grantLeave(company, siti, inDays(0));
  await assignAt(company, worker, momentOf(inDays(1), '07:00', 'WIB'));
  await askLeave(worker, 20);
  await runPayroll(admin, inDays(-40), inDays(-30));
  return { agus, siti };
}

async function seedProjects(company) {
  const { manager, worker } = company;
  const clinicId = await saveProject(manager, { p_name: 'Klinik Depok', p_budget: 50_000_000 });
  await saveTask(company, { p_title: 'Pasang bekisting', p_assignee: worker.id });
  await saveTask(company, { p_title: 'Ukur lahan', p_project: clinicId, p_due_date: inDays(-2) });
  await setStatus(manager, await saveTask(company, { p_title: 'Gali fondasi' }), 'done');
  return { clinicId };
}

async function seedStock(company) {
  const stock = await openStock(company);
  const cementId = await stock.saveProduct({}, '100');
  const sand = { p_name: 'Pasir beton', p_sku: 'PSR', p_unit: 'm³', p_unit_cost: 340_000 };
  await stock.saveProduct({ ...sand, p_min_qty: '5' }, '2');
  const paint = { p_name: 'Cat tembok putih', p_sku: 'CAT', p_unit: 'kaleng' };
  await stock.saveProduct({ ...paint, p_unit_cost: 125_000 }, '12');
  await stock.recordUsage(cementId, '10');
  return { stock, cementId };
}

async function seedMoney(company, agus) {
  const { admin, manager, worker, project } = company;
  await recordCash(admin, 20_000_000, { p_date: inDays(-45) });
  await giveAdvance(admin, worker, 200_000);
  await giveAdvance(admin, agus, 470_000);
  await askAdvance(worker, 100_000);
  await decideExpense(manager, await submitExpense(worker, { p_project: project.id }));
  await submitExpense(manager, { p_amount: 240_000, p_category: 'meals' });
  const overdue = { p_date: inDays(-30), p_due_date: inDays(-3) };
  await pay(admin, await addInvoice(admin, 5_000_000, overdue), 2_000_000);
  await addInvoice(admin, 7_000_000, { p_party: 'PT Graha Sehat' });
  await addBill(admin, 1_360_000, overdue);
}

/** A company with records in every area that the assistant reads. Dates are relative to today. */
export async function createAssistantCompany() {
  const company = await newCompany();
  const { agus, siti } = await seedAttendance(company);
  const { clinicId } = await seedProjects(company);
  const { stock, cementId } = await seedStock(company);
  await seedMoney(company, agus);
  return { ...company, agus, siti, clinicId, stock, cementId };
}
