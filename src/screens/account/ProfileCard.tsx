import { Avatar, List, Row } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { usePhone } from '@/context/phone';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';

export function ProfileCard() {
  const t = useT();
  const open = useOpen();
  const { name, role } = useMember();
  const email = usePhone(({ identity }) => identity?.email);
  return (
    <List>
      <Row
        leading={<Avatar solid name={name} size={56} />}
        title={name}
        detail={`${t(`members.roles.${role}`)}\n${email}`}
        onPress={() => open('profile')}
      />
    </List>
  );
}
