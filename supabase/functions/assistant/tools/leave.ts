import { z } from 'zod';
import { LEAVE_KINDS, LEAVE_NAMES, leaveFacts, leaveStatus } from '../../_shared/domain/leave.ts';
import { MOST_ROWS, status, tableOf } from './tables.ts';
import { defineTool } from './tool.ts';
import { countText } from './wording.ts';

export const REQUEST_STATUSES = {
  requested: status('Waiting', 'Menunggu', 'warning'),
  approved: status('Approved', 'Disetujui', 'good'),
  rejected: status('Rejected', 'Ditolak', 'bad'),
  cancelled: status('Cancelled', 'Dibatalkan'),
};

const page = z.object({
  items: z.array(leaveFacts.extend({ id: z.string(), status: leaveStatus })),
  tally: z.object({ year: z.number(), days: z.record(leaveFacts.shape.kind, z.number()) }),
});

export const myLeave = defineTool({
  title: { en: 'My leave', id: 'Izin dan cuti saya' },
  about: "The user's own leave requests, and the days they have taken this year.",
  takes: {},
  async run(_, caller) {
    const { t, read, language, me } = caller;
    const { items, tally } = await read(
      'leave_page',
      { p_team: false, p_search: '', p_offset: 0, p_limit: MOST_ROWS },
      page,
    );
    const taken = LEAVE_KINDS.map(
      (kind) =>
        `${LEAVE_NAMES[kind][language].toLowerCase()} ${countText(tally.days[kind], 'day', caller)}`,
    ).join(', ');
    return {
      scope: [t('Leave', 'Izin dan cuti'), me.name],
      text: t(
        `Approved for ${tally.year}: ${taken}. Regu keeps no allowance.`,
        `Disetujui untuk ${tally.year}: ${taken}. Jatah cuti tidak dicatat di Regu.`,
      ),
      tables: tableOf(
        items,
        [
          [t('Kind', 'Jenis'), 'text', (it) => LEAVE_NAMES[it.kind][language]],
          [t('From', 'Dari'), 'day', (it) => it.from],
          [t('To', 'Sampai'), 'day', (it) => it.to],
          ['Status', 'status', (it) => REQUEST_STATUSES[it.status][language]],
        ],
        {
          title: t('Latest requests', 'Pengajuan terakhir'),
          row: (it) => ({ tone: REQUEST_STATUSES[it.status].tone, link: `/leave/${it.id}` }),
        },
      ),
      link: { label: t('Leave', 'Izin & cuti'), path: '/leave' },
    };
  },
});
