import type { Looks } from './look';

export const attendanceLooks: Looks = {};
