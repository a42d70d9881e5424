import { View } from 'react-native';
import { Avatar, ListScreen, Row } from '@/components/kit';
import { type Review, useReviews } from '@/hooks/corrections';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { ShiftReview } from '@/screens/shifts/ShiftReview';
import { theme } from '@/theme';

function ReviewRow({ review }: { review: Review }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const { id, name, clockInAt, clockOutAt } = review;
  return (
    <View style={{ paddingBottom: theme.space(2) }}>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        detail={
          clockOutAt === null
            ? t('clock.inAt', { time: format.dateTime(clockInAt) })
            : `${format.dateTime(clockInAt)}–${format.time(clockOutAt)}`
        }
        onPress={clockOutAt === null ? undefined : () => open('shift', { shiftId: id })}
      />
      <ShiftReview review={review} />
    </View>
  );
}

export function ReviewsScreen() {
  const t = useT();
  const query = useReviews();
  return (
    <ListScreen
      title={t('attendance.reviews.title')}
      subtitle={t('attendance.reviews.help')}
      query={query}
      items={query.data ?? []}
      row={(review) => <ReviewRow review={review} />}
      empty={{
        icon: 'checkmark',
        title: t('attendance.reviews.empty'),
        text: t('attendance.reviews.emptyHelp'),
      }}
    />
  );
}
