import type { z } from 'zod';
import type { Words } from '../notifications.ts';
import type { Permission } from '../permissions.ts';

/** How a request reads, in the approvals list and in the notification of its decision. */
interface Description {
  /** Such as "Sick leave". The notification's title adds "approved" or "rejected". */
  subject: Words;
  /** Such as its dates. The amount is added for it. */
  summary: Words;
  /** The path of a photo to decide by, such as a receipt. */
  photo?: string | null;
}

interface Definition<Facts> {
  /** On the list's filter. */
  name: Words;
  needs: Permission;
  /** The path of the request's own screen. */
  link: (id: string) => string;
  /** What the kind's SQL gives as `facts`. */
  facts: z.ZodType<Facts>;
  describe: (facts: Facts) => Description;
}

export const approvalKind = <Facts>({ facts, describe, ...kind }: Definition<Facts>) => ({
  ...kind,
  describe: (given: unknown) => describe(facts.parse(given)),
});
