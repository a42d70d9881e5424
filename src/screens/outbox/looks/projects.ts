import type { Looks } from './look';

export const projectsLooks: Looks = {};
