import { useState } from 'react';
import { Button, ConfirmSheet, Fill, Inline, Notice, Stack } from '@/components/kit';
import { type Review, useMayCorrect, useReviewActions } from '@/hooks/corrections';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { ReasonSheet } from '@/components/ReasonSheet';

/** An auto-close or a claim that waits for a manager, with the two ways to settle it. */
export function ShiftReview({ review }: { review: Omit<Review, 'name'> }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const mayCorrect = useMayCorrect(review.memberId);
  const actions = useReviewActions(review.id);
  const [sheet, setSheet] = useState<'agree' | 'dismiss'>();
  const close = () => setSheet(undefined);

  const { clockInAt, clockOutAt, claimedClockOutAt } = review;
  const isClaim = claimedClockOutAt !== null;
  const kind = !isClaim ? 'autoClosed' : clockOutAt === null ? 'claimedShift' : 'claimedEnd';
  const end = claimedClockOutAt ?? clockOutAt ?? clockInAt;
  const facts = { end: format.dateTime(end), length: format.duration(end - clockInAt) };

  return (
    <Stack gap={1}>
      <Notice
        tone="warning"
        title={t(`shifts.review.${kind}.title`)}
        text={t(`shifts.review.${kind}.text`, facts)}
      />
      {mayCorrect && (
        <Inline gap={1}>
          <Button
            compact
            look="outline"
            label={t(isClaim ? 'shifts.review.dismiss' : 'shifts.review.confirm')}
            onPress={() => setSheet(isClaim ? 'dismiss' : 'agree')}
          />
          <Fill>
            <Button
              compact
              label={t(isClaim ? 'shifts.review.accept' : 'shifts.review.correct')}
              onPress={() =>
                isClaim ? setSheet('agree') : open('editShift', { shiftId: review.id })
              }
            />
          </Fill>
        </Inline>
      )}
      {sheet === 'agree' && (
        <ConfirmSheet
          title={t('shifts.review.agreeTitle', facts)}
          text={t('shifts.review.agreeHelp', facts)}
          action={{
            look: 'primary',
            label: t('shifts.review.agree'),
            onPress: () => (isClaim ? actions.accept() : actions.confirm()),
          }}
          onClose={close}
        />
      )}
      {sheet === 'dismiss' && (
        <ReasonSheet
          title={t('shifts.review.dismissTitle')}
          text={t('shifts.review.dismissHelp')}
          label={t('shifts.review.confirmDismiss')}
          onConfirm={actions.dismiss}
          onClose={close}
        />
      )}
    </Stack>
  );
}
