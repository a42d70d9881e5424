import { useMay, useMember } from '@/context/MemberProvider';
import { usePhone } from '@/context/phone';
import { AfterShift } from '@/screens/clock/AfterShift';
import { BeforeShift } from '@/screens/clock/BeforeShift';
import { NoClock } from '@/screens/clock/NoClock';
import { OnShift } from '@/screens/clock/OnShift';
import { HomeLayout } from './HomeLayout';

export function HomeScreen() {
  const { company } = useMember();
  const mayClock = useMay('clock');
  const shift = usePhone((phone) => phone.shift);
  const isHere = shift?.companyId === company.id;

  if (isHere && !shift.end) return <OnShift shift={shift} Layout={HomeLayout} />;
  if (isHere && shift.end && !shift.end.seen)
    return <AfterShift shift={shift} end={shift.end} Layout={HomeLayout} />;
  if (!mayClock || (shift && !shift.end)) return <NoClock Layout={HomeLayout} />;
  return <BeforeShift Layout={HomeLayout} />;
}
