import { use } from 'react';
import { List, Row, Screen } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { PhoneList } from '@/screens/account/PhoneList';
import { ProfileCard } from '@/screens/account/ProfileCard';
import { groupModules, type Module, ModulesContext } from './modules';

/** A shorter list fits on one screen, and needs no headings. */
const MIN_MODULES_TO_GROUP = 8;

function ModuleList({ title, modules }: { title?: string; modules: Module[] }) {
  const t = useT();
  const open = useOpen();
  return (
    <List title={title}>
      {modules.map((module) => (
        <Row
          key={module.name}
          icon={`${module.icon}-outline`}
          title={t(module.title)}
          onPress={() => open(module.name)}
        />
      ))}
    </List>
  );
}

export function MoreScreen() {
  const t = useT();
  const { company } = useMember();
  const modules = use(ModulesContext).filter((module) => !module.isTab);

  return (
    <Screen title={t('app.more')} subtitle={company.name}>
      <ProfileCard />
      {modules.length < MIN_MODULES_TO_GROUP ? (
        <ModuleList modules={modules} />
      ) : (
        groupModules(modules).map((section) => (
          <ModuleList
            key={section.group}
            title={section.group === 'main' ? undefined : t(`app.groups.${section.group}`)}
            modules={section.modules}
          />
        ))
      )}
      <PhoneList />
    </Screen>
  );
}
