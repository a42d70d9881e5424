// Payroll worked out from the rules alone, in whole numbers. It shares no code with the app.

export const ZONE_HOURS = { WIB: 7, WITA: 8, WIT: 9 };

export const total = (numbers) => numbers.reduce((sum, each) => sum + each, 0);

const dateOf = (at, zone) => new Date(at + ZONE_HOURS[zone] * 3_600_000).toISOString().slice(0, 10);

function overtimeSeconds(shifts, breakMinutes) {
  if (shifts.length === 0) return 0;
  const worked = total(shifts.map(({ start, end }) => end - start)) / 1000;
  const rested = total(shifts.slice(1).map(({ start }, n) => start - shifts[n].end)) / 1000;
  return Math.max(0, worked - Math.max(0, breakMinutes * 60 - rested) - 8 * 3600);
}

/**
 * The payslip for a worker's shifts that are not `paid` yet. `shares` is what each project bears,
 * before any rounding.
 */
export function modelPayslip({ zone, breakMinutes }, { shifts, wages, owed, adjustment, limit }) {
  const dates = new Set(shifts.filter(({ paid }) => !paid).map(({ start }) => dateOf(start, zone)));
  const days = [...dates].map((date) => {
    const all = shifts.filter(({ start }) => dateOf(start, zone) === date);
    const paid = all.filter((shift) => shift.paid);
    const { daily, hourly } = wages.findLast(({ from }) => from <= date);
    return {
      hourly,
      isNew: paid.length === 0,
      wage: paid.length === 0 ? daily : 0,
      seconds: overtimeSeconds(all, breakMinutes) - overtimeSeconds(paid, breakMinutes),
      unpaid: all.filter((shift) => !shift.paid),
    };
  });

  const rated = days.reduce(
    (sum, { seconds, hourly }) => sum + BigInt(seconds) * BigInt(hourly),
    0n,
  );
  const overtimePay = Number(rated / 3600n) + (rated % 3600n >= 1800n ? 1 : 0);
  const base = total(days.map(({ wage }) => wage)) + overtimePay;
  const advanceDeduction = Math.min(owed, base, limit ?? Infinity);

  return {
    figures: {
      daysPresent: days.filter(({ isNew }) => isNew).length,
      overtimeSeconds: total(days.map(({ seconds }) => seconds)),
      overtimePay,
      base,
      advanceDeduction,
      advanceLeft: owed - advanceDeduction,
      net: base + adjustment - advanceDeduction,
    },
    shares: days.flatMap(({ wage, seconds, hourly, unpaid }) =>
      unpaid.map(({ projectId, start, end }) => ({
        projectId,
        amount:
          ((wage + (seconds * hourly) / 3600) * (end - start)) /
          total(unpaid.map((each) => each.end - each.start)),
      })),
    ),
  };
}
