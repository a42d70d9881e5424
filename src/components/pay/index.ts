export { PayDays } from './PayDays';
export { EarningsFacts } from './SumRow';
