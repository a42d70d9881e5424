import type { Queued } from '@/hooks/outbox';
import { attendanceLooks } from './attendance';
import { expensesLooks } from './expenses';
import { projectsLooks } from './projects';
import { stockLooks } from './stock';
import { clockLooks } from './clock';
import type { Look } from './look';

const LOOKS = {
  ...clockLooks,
  ...attendanceLooks,
  ...projectsLooks,
  ...stockLooks,
  ...expensesLooks,
};

export const lookOf = (item: Queued) =>
  (LOOKS[item.kind] ?? { icon: 'cloud-upload-outline', title: 'outbox.title' }) as Look;
