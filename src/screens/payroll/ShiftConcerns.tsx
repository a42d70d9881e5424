import { Card, List, Notice, Row } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useMayCorrect } from '@/hooks/corrections';
import { useOpen } from '@/hooks/navigation';
import type { DraftLine } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { CloseShiftButton } from '@/screens/shifts/CloseShiftButton';
import { ShiftReview } from '@/screens/shifts/ShiftReview';
import { theme } from '@/theme';
import { SHORT_DAY_SECONDS } from '@domain/payroll';
import { dayOf } from '@domain/time';

interface ShiftRowProps {
  shift: { id: string; clockInAt: number; clockOutAt: number | null };
  notes?: (string | false)[];
  /** A shift that is only claimed has no screen. */
  exists?: boolean;
}

function ShiftRow({
  shift: { id, clockInAt, clockOutAt },
  notes = [],
  exists = true,
}: ShiftRowProps) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const opens = useMay('attendance', 'map') && exists;
  return (
    <Row
      title={format.longDay(dayOf(clockInAt, format.zone))}
      detail={[
        clockOutAt === null
          ? t('clock.inAt', { time: format.time(clockInAt) })
          : format.span(clockInAt, clockOutAt),
        ...notes,
      ]}
      onPress={opens ? () => open('shift', { shiftId: id }) : undefined}
    />
  );
}

/** Shifts that still run or wait for a manager, each with the way to settle it. */
export function UnsettledShifts({ line: { memberId, name, unsettled } }: { line: DraftLine }) {
  const t = useT();
  const mayCorrect = useMayCorrect(memberId);
  return unsettled.map((shift) => (
    <Card key={shift.id} gap={1} style={{ paddingTop: theme.space(0.5) }}>
      <ShiftRow shift={shift} exists={shift.isActive || shift.clockOutAt !== null} />
      {shift.isActive ? (
        <Notice
          tone="warning"
          title={t('payroll.concerns.active')}
          text={t('payroll.concernHelp.active')}
        />
      ) : (
        <ShiftReview review={{ ...shift, memberId }} />
      )}
      {shift.isActive && mayCorrect && (
        <CloseShiftButton story={{ id: shift.id, member: { name } }} />
      )}
      {!mayCorrect && <Notice text={t('payroll.askManager')} />}
    </Card>
  ));
}

/** Flagged shifts and short days. They are paid unless a manager corrects or voids them. */
export function ShiftsToCheck({ line }: { line: DraftLine }) {
  const t = useT();
  const rows = line.days.flatMap((day) => {
    const isShort = day.earnsWage && day.workedSeconds < SHORT_DAY_SECONDS;
    return day.shifts
      .filter(({ flags }) => isShort || flags.length > 0)
      .map((shift) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          notes={[
            isShort && t('payroll.shortDay'),
            ...shift.flags.map((flag) => t(`shifts.flags.${flag}.title`)),
          ]}
        />
      ));
  });
  return rows.length > 0 && <List title={t('payroll.toCheck')}>{rows}</List>;
}
