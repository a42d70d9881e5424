import { readClock } from '@/db/clock';
import { transact } from '@/db/store';
import { newId } from '@/device/ids';
import type { Crew, CrewPerson } from '@/services/crew';
import type { Queued } from '@/sync/kinds';
import { enqueue, queuedOfKind } from '@/sync/queue';
import type { Fix } from '@domain/tracking/fix';
import { withEnd } from './unsent-shift';

interface Foreman {
  userId: string;
  companyId: string;
}

/** Stores one item a person, so that a refusal for one of them loses nobody else. */
export const clockCrewIn = (
  { userId, companyId }: Foreman,
  people: CrewPerson[],
  fix: Fix,
  projectId: string | null,
) =>
  transact(async (tx) => {
    const at = (await readClock(tx)).now;
    const items = people.map(({ id: memberId, name }): Queued => {
      const id = newId();
      const payload = { shiftId: id, companyId, memberId, name, at, fix, projectId };
      return { kind: 'crewClockIn', id, at, payload };
    });
    for (const item of items) await enqueue(tx, userId, item);
    return items;
  });

export const clockCrewOut = (
  { userId, companyId }: Foreman,
  people: CrewPerson[],
  fix: Fix | null,
) =>
  transact(async (tx) => {
    const at = (await readClock(tx)).now;
    const items = people.flatMap(({ id: memberId, name, shift }): Queued[] => {
      if (!shift) return [];
      const payload = { shiftId: shift.id, companyId, memberId, name, at, fix };
      return [{ kind: 'crewClockOut', id: newId(), at, after: shift.id, payload }];
    });
    for (const { key, item } of await queuedOfKind(userId, 'crewClockIn')) {
      if (items.some(({ after }) => after === item.id)) tx.set(key, withEnd(item, at));
    }
    for (const item of items) await enqueue(tx, userId, item);
    return items;
  });

/** The crew as it will stand once the server has these items. */
export function crewAfter(crew: Crew, items: Queued[]): Crew {
  const people = new Map(crew.people.map((person) => [person.id, person]));
  for (const item of items) {
    if (item.refusal || (item.kind !== 'crewClockIn' && item.kind !== 'crewClockOut')) continue;
    const { memberId, shiftId, at } = item.payload;
    const person = people.get(memberId);
    if (!person) continue;
    if (item.kind === 'crewClockIn') {
      const projectId = person.projectId ?? item.payload.projectId;
      people.set(memberId, { ...person, projectId, shift: { id: shiftId, clockInAt: at } });
    } else if (person.shift?.id === shiftId) {
      people.set(memberId, { ...person, shift: null });
    }
  }
  return { ...crew, people: [...people.values()] };
}
