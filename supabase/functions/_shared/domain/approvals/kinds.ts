export { advance } from './advance.ts';
export { expense } from './expense.ts';
export { leave } from './leave.ts';
export { purchase } from './purchase.ts';
