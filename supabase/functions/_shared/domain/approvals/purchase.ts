import { z } from 'zod';
import { approvalKind } from './kind.ts';

export const purchase = approvalKind({
  name: { en: 'Purchases', id: 'Pembelian' },
  needs: 'purchases',
  link: (id) => `/purchases/${id}`,
  facts: z.object({ number: z.string(), supplier: z.string() }),
  describe: ({ number, supplier }) => ({
    subject: { en: `Purchase ${number}`, id: `Pembelian ${number}` },
    summary: { en: supplier, id: supplier },
  }),
});
