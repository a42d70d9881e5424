import type { Translate } from '@/locales';
import { TIMEZONES } from '@domain/time';

export const timezoneChoices = (t: Translate) =>
  TIMEZONES.map((zone) => ({ value: zone, label: zone, detail: t(`account.timezones.${zone}`) }));
