import { use } from 'react';
import { List, Row, Screen } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { PhoneList } from '@/screens/account/PhoneList';
import { ProfileCard } from '@/screens/account/ProfileCard';
import { groupModules, ModulesContext } from './modules';

export function MoreScreen() {
  const t = useT();
  const open = useOpen();
  const { company } = useMember();
  const sections = groupModules(use(ModulesContext).filter((module) => !module.isTab));

  return (
    <Screen title={t('app.more')} subtitle={company.name}>
      <ProfileCard />
      {sections.map(({ group, modules }) => (
        <List key={group} title={group === 'main' ? undefined : t(`app.groups.${group}`)}>
          {modules.map(({ name, title, icon }) => (
            <Row key={name} icon={`${icon}-outline`} title={t(title)} onPress={() => open(name)} />
          ))}
        </List>
      ))}
      <PhoneList />
    </Screen>
  );
}
