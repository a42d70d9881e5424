export { advance } from './advance.ts';
export { leave } from './leave.ts';
