import type { Words } from '../../_shared/domain/notifications.ts';
import { meetsAny, type Requirement } from '../../_shared/domain/permissions.ts';
import { oneOf } from './arguments.ts';
import { defineTool } from './tool.ts';
import { noAccess } from './wording.ts';

const at = (path: string | undefined, title: Words, ...needs: Requirement[]) => ({
  path,
  title,
  needs,
});

const SCREENS = {
  clock: at(undefined, { en: 'Home', id: 'Beranda' }, 'clock'),
  map: at('/map', { en: 'Map', id: 'Peta' }, 'map'),
  leave: at('/leave/new', { en: 'Request leave', id: 'Ajukan izin' }),
  schedule: at('/schedule', { en: 'Schedule', id: 'Jadwal' }, 'schedule'),
  project: at('/projects/new', { en: 'Add project', id: 'Tambah proyek' }, 'projectsManage'),
  movement: at(
    '/stock/move',
    { en: 'Stock movement', id: 'Mutasi stok' },
    'stockManage',
    'stockAdjust',
  ),
  purchases: at('/purchases', { en: 'Purchases', id: 'Pembelian' }, 'purchases'),
  invoices: at('/invoices', { en: 'Invoices', id: 'Faktur' }, 'finance'),
  members: at('/members', { en: 'Members', id: 'Anggota' }, 'admin'),
};

export type Screen = keyof typeof SCREENS;

export const openScreen = defineTool({
  title: { en: 'Open a screen', id: 'Buka halaman' },
  about:
    'Points to the screen for what no other tool does: clocking in or out, positions, asking for leave, scheduling, a new project, receiving or moving stock, purchases, a new invoice, members.',
  takes: { screen: oneOf('The screen.', Object.keys(SCREENS) as Screen[]) },
  run({ screen }, caller) {
    const { t, me, language } = caller;
    if (!screen) return { text: t('I cannot do that.', 'Saya belum bisa melakukannya.') };
    const { path, title, needs } = SCREENS[screen];
    if (needs.length > 0 && !meetsAny(me, needs))
      return { scope: [title[language]], text: noAccess(caller) };
    return {
      text: t(
        `I cannot do that here. It is on the ${title.en} screen.`,
        `Itu tidak bisa lewat saya. Buka halaman ${title.id}.`,
      ),
      link: path ? { label: title[language], path } : undefined,
    };
  },
});
