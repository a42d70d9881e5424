import type { Looks } from './look';

export const stockLooks: Looks = {};
