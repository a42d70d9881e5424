export { html } from './html';
export { paperPage, paperTable, paperTotals } from './page';
