import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@domain/time';
import { clientFor, createLogin } from '../../../dev/supabase/access';
import { askAdvance, giveAdvance } from '../../support/advances';
import { sendMessage } from '../../support/assistant';
import { addLabourer, addMissedShift, assignAt } from '../../support/attendance';
import { addInvoice, pay, recordCash } from '../../support/cash';
import { addMember, local, newCompany, sql, uniqueEmail } from '../../support/company';
import { decideExpense, submitExpense } from '../../support/expenses';
import { askLeave } from '../../support/leave';
import { draftPayroll, hoursOn, runPayroll, setWage, workDays } from '../../support/payroll';
import { addNote, announce, attach, saveTask, upload } from '../../support/projects';
import { openPurchases } from '../../support/purchases';
import { clockIn, consent, sendPings } from '../../support/shifts';

async function seedShifts(company, owner) {
  const { start, end } = hoursOn('2026-05-04', '08:00-16:00');
  const closedShift = await addMissedShift(company, owner, start, end);
  const [autoClosedShift] = await workDays(owner, '2026-05-06', 1, '08:00-00:00', {
    status: 'autoClosed',
  });
  await sql(
    'insert into shift_claims (shift_id, company_id, member_id, clock_out_at) values ($1, $2, $3, $4)',
    closedShift,
    company.id,
    owner.id,
    new Date(end + HOUR),
  );

  const now = Date.now();
  const device = randomUUID();
  await assignAt(company, owner, now);
  await consent(owner, true, now - 2 * HOUR);
  const activeShift = await clockIn(owner, now - HOUR, { p_has_selfie: true, p_device: device });
  await sendPings(owner, activeShift, [{ at: now - 30 * MINUTE }]);
  await owner.call('report_tracking', {
    p_shift: activeShift,
    p_mode: 'foreground',
    p_device: device,
    p_at: now - 20 * MINUTE,
    p_sent_at: now,
  });
  return { closedShift, autoClosedShift, activeShift, device };
}

async function seedPayroll({ id: companyId, admin }, owner) {
  await setWage(admin, owner);
  await setWage(admin, owner, 160_000, 25_000, '2026-06-01');
  await workDays(owner, '2026-03-31', 2);
  await giveAdvance(admin, owner, 500_000);
  const finalizedPayroll = await runPayroll(admin, '2026-03-01', '2026-03-31');
  const [payslip] = await finalizedPayroll.payslips();
  await sql(
    `insert into late_shifts (shift_id, company_id, member_id, work_date, clock_in_at, clock_out_at)
     values (gen_random_uuid(), $1, $2, '2026-03-10', '2026-03-10 08:00+07', '2026-03-10 16:00+07')`,
    companyId,
    owner.id,
  );
  const draft = await draftPayroll(admin, '2026-04-01', '2026-04-30');
  const adjustment = randomUUID();
  await draft.adjust(owner, 10_000, { p_id: adjustment });
  return {
    payslip: payslip.id,
    finalizedPeriod: finalizedPayroll.id,
    draftPeriod: draft.id,
    adjustment,
    approvedAdvance: await giveAdvance(admin, owner, 100_000),
    requestedAdvance: await askAdvance(owner, 100_000),
    fingerprint: (await draft.preview()).fingerprint,
  };
}

async function seedStock(company) {
  const purchases = await openPurchases(company);
  const receivedPurchase = await purchases.order();
  await purchases.receive(receivedPurchase);
  return {
    product: purchases.cement,
    unusedProduct: purchases.sand,
    warehouse: purchases.warehouse,
    emptyWarehouse: await purchases.addWarehouse('Bedeng'),
    movement: await purchases.move('in', purchases.cement, '5'),
    purchaseLines: [purchases.sacks(10)],
    draftPurchase: await purchases.order({ p_order: false }),
    orderedPurchase: await purchases.order(),
    receivedPurchase,
  };
}

async function seedMoney({ admin }, owner) {
  const approvedExpense = await submitExpense(owner);
  await decideExpense(admin, approvedExpense);
  return {
    approvedExpense,
    submittedExpense: await submitExpense(owner),
    draftExpense: await submitExpense(owner, { p_submit: false }),
    invoice: await addInvoice(admin, 1_000_000),
    payment: await pay(admin, await addInvoice(admin, 1_000_000), 400_000),
    manualCash: await recordCash(admin, 1_000_000),
  };
}

async function seedWork(company, owner) {
  const task = await saveTask(company, { p_assignee: owner.id });
  const [answeredMessage, unansweredMessage] = [randomUUID(), randomUUID()];
  await sendMessage(owner, { id: answeredMessage, text: 'catat bensin 50rb' });
  await owner.call('add_assistant_message', {
    p_company: company.id,
    p_id: unansweredMessage,
    p_text: 'halo',
  });
  return {
    task,
    unusedTask: await saveTask(company),
    taskNote: await addNote(owner, company.project, { p_task: task }),
    noteWithoutFiles: await addNote(owner, company.project, { p_task: task }),
    report: await addNote(owner, company.project, { p_report_date: '2026-05-04' }),
    leave: await askLeave(owner, 30),
    answeredMessage,
    unansweredMessage,
  };
}

/** Returns one stored path for each type of parent. */
async function seedFiles(company, owner, records) {
  const selfie = `${company.id}/${records.activeShift}/selfie.jpg`;
  await upload(owner, selfie);
  const paths = { selfie, invoice: (await attach(company.admin, 'invoice', records.invoice)).path };
  const parentIds = {
    project: company.project.id,
    report: records.report,
    taskNote: records.taskNote,
    expense: records.submittedExpense,
    leave: records.leave,
    assistantMessage: records.unansweredMessage,
  };
  for (const [type, parentId] of Object.entries(parentIds)) {
    paths[type] = (await attach(owner, type, parentId)).path;
  }
  return paths;
}

/** A company with a record in every table, and one login for each persona. */
export async function createAccessFixture() {
  const [company, otherCompany] = await Promise.all([newCompany(), newCompany()]);
  const { admin, manager, worker } = company;
  const owner = await addMember(company.id, 'Siti Maryam', 'worker');
  const deactivated = await addMember(company.id, 'Rohmat Basuki', 'admin');
  const secondAdmin = await addMember(company.id, 'Dewi Wulandari', 'admin');
  await sql(
    'insert into project_members (project_id, company_id, member_id) values ($1, $2, $3)',
    company.project.id,
    company.id,
    owner.id,
  );

  const records = {
    company: company.id,
    project: company.project.id,
    owner: owner.id,
    deactivated: deactivated.id,
    secondAdmin: secondAdmin.id,
    labourer: (await addLabourer(company, 'Yanto')).id,
    unusedLogin: await createLogin(local, uniqueEmail('unused')),
    ...(await seedPayroll(company, owner)),
    ...(await seedShifts(company, owner)),
    ...(await seedStock(company)),
    ...(await seedMoney(company, owner)),
    ...(await seedWork(company, owner)),
  };
  const pendingFile = await announce(owner, 'expense', records.draftExpense);
  await owner.call('request_deletion', { p_company: company.id });
  await admin.call('deactivate_member', { p_company: company.id, p_member: deactivated.id });

  const anonymous = { client: () => clientFor(local) };
  const outsider = otherCompany.admin;
  return {
    personas: { anonymous, outsider, deactivated, owner, worker, manager, admin },
    records: { ...records, pendingAttachment: pendingFile.id },
    filePaths: await seedFiles(company, owner, records),
    pendingFilePath: pendingFile.path,
  };
}
