import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { HOUR } from '@domain/time';
import { addMissedShift, assignAt } from '../support/attendance';
import { newCompany, sql } from '../support/company';
import { clockIn } from '../support/shifts';

const SLOT_MS = 3 * HOUR;
const SLOT_COUNT = 16;
const firstSlotStart = Date.now() - (SLOT_COUNT + 1) * SLOT_MS;

const getSlotStart = (slotIndex) => firstSlotStart + slotIndex * SLOT_MS;

const correctShift = (manager, functionName, shiftId, args = {}) =>
  manager.call(functionName, { p_id: randomUUID(), p_shift: shiftId, p_reason: 'Uji', ...args });

const CORRECTIONS = {
  none: () => {},
  void: (manager, shiftId) => correctShift(manager, 'void_shift', shiftId),
  delay: (manager, shiftId, start) =>
    correctShift(manager, 'edit_shift', shiftId, { p_start: start + HOUR, p_end: start + SLOT_MS }),
  moveToEarlierDate: (manager, shiftId, start) =>
    correctShift(manager, 'edit_shift', shiftId, {
      p_start: start - 100 * HOUR,
      p_end: start - 99 * HOUR,
    }),
};

const correctionsArbitrary = fc.array(fc.constantFrom(...Object.keys(CORRECTIONS)), {
  minLength: SLOT_COUNT,
  maxLength: SLOT_COUNT,
});

const selectDays = (view, member) =>
  sql(`select * from private.${view} where member_id = $1 order by work_date`, member.id);

test('stored day totals equal the totals of the shifts after concurrent writes', () =>
  fc.assert(
    fc.asyncProperty(correctionsArbitrary, async (corrections) => {
      const company = await newCompany();
      const { manager, worker } = company;
      for (const slotIndex of [0, 4, 8, 12])
        await assignAt(company, worker, getSlotStart(slotIndex));

      await Promise.all([
        clockIn(worker),
        ...corrections.map(async (correction, slotIndex) => {
          const start = getSlotStart(slotIndex);
          const shiftId = await addMissedShift(company, worker, start, start + 2 * HOUR);
          await CORRECTIONS[correction](manager, shiftId, start);
        }),
      ]);

      expect(await selectDays('work_days', worker)).toEqual(
        await selectDays('computed_work_days', worker),
      );
    }),
    { numRuns: Number(process.env.RUNS ?? 5), endOnFailure: true },
  ));
