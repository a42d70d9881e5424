import fc from 'fast-check';
import { companySettingsForm } from './account.ts';

const read = (changes) =>
  companySettingsForm.safeParse({
    name: 'CV Baru',
    npwp: '',
    timezone: 'WIB',
    workingDays: [1],
    unpaidBreakMinutes: '',
    approvalThreshold: '1,5jt',
    pingRetentionDays: '90',
    ...changes,
  });

test('an empty break stays unchosen, and 0 is a choice', () => {
  expect(read({}).data).toMatchObject({
    unpaidBreakMinutes: undefined,
    approvalThreshold: 1_500_000,
  });
  expect(read({ unpaidBreakMinutes: ' 0 ' }).data.unpaidBreakMinutes).toBe(0);
});

test('whatever is typed as the retention is 7 to 365 days, or gets its own message', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.integer({ min: -9, max: 400 }).map(String), fc.double().map(String)),
      (typed) => {
        const { data, error } = read({ pingRetentionDays: typed });
        const isValid = /^\s*\d+\s*$/.test(typed) && Number(typed) >= 7 && Number(typed) <= 365;
        expect(data?.pingRetentionDays ?? error.issues[0].message).toBe(
          isValid ? Number(typed) : 'retentionDays',
        );
      },
    ),
  );
});
