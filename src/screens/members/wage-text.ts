import type { Translate } from '@/locales';
import { rupiahText } from '@domain/amounts';
import type { Wage } from '@domain/members';

export const dailyText = (t: Translate, { daily }: Wage) =>
  t('members.wages.aDay', { amount: rupiahText(daily) });

export const overtimeText = (t: Translate, { overtimeHourly }: Wage) =>
  t('members.wages.anHour', { amount: rupiahText(overtimeHourly) });
