import { useState } from 'react';
import { PickButtons } from '@/components/attachments';
import {
  Button,
  Chip,
  Chips,
  Columns,
  IconButton,
  Loaded,
  Screen,
  useIsDesk,
} from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useAttach } from '@/hooks/attachments';
import { useOpen } from '@/hooks/navigation';
import { useProject } from '@/hooks/projects';
import { useT } from '@/locales';
import { Refusal } from '@domain/refusal';
import { Overview } from './Overview';
import { Documents, Materials, Photos, Reports, Tasks } from './sections';

const SECTIONS = {
  overview: Overview,
  tasks: Tasks,
  reports: Reports,
  materials: Materials,
  photos: Photos,
  documents: Documents,
};

type SectionName = keyof typeof SECTIONS;

interface ActionProps {
  section: SectionName;
  projectId: string;
  /** Turns to the section where what is being added will show. */
  onTurn: (section: SectionName) => void;
}

function MainAction({ section, projectId, onTurn }: ActionProps) {
  const t = useT();
  const open = useOpen();
  const attach = useAttach();
  const manages = useMay('projectsManage');

  const start = (form: 'newTask' | 'newReport') => () => {
    onTurn(form === 'newTask' ? 'tasks' : 'reports');
    open(form, { projectId });
  };

  if (section === 'photos' || section === 'documents') {
    return (
      <PickButtons
        main
        sources={section === 'photos' ? ['camera', 'gallery'] : ['document']}
        onPick={async (picking) =>
          attach({ parent: { type: 'project', id: projectId }, files: await picking })
        }
      />
    );
  }
  return manages && section !== 'reports' ? (
    <Button icon="add" label={t('projects.task.add')} onPress={start('newTask')} />
  ) : (
    <Button icon="create-outline" label={t('projects.report.write')} onPress={start('newReport')} />
  );
}

export function ProjectScreen({ projectId }: { projectId: string }) {
  const t = useT();
  const open = useOpen();
  const isDesk = useIsDesk();
  const manages = useMay('projectsManage');
  const query = useProject(projectId);
  const isRefused = query.error instanceof Refusal;
  const [chosen, choose] = useState<SectionName>('overview');

  // At a desk the overview is always in view, beside the others.
  const names = (Object.keys(SECTIONS) as SectionName[]).slice(isDesk ? 1 : 0);
  const section = names.includes(chosen) ? chosen : 'tasks';
  const Section = SECTIONS[section];
  const action = section !== 'materials' && (
    <MainAction section={section} projectId={projectId} onTurn={choose} />
  );
  const chips = (
    <Chips>
      {names.map((name) => (
        <Chip
          key={name}
          label={t(`projects.sections.${name}`)}
          chosen={name === section}
          onPress={() => choose(name)}
        />
      ))}
    </Chips>
  );

  return (
    <Screen
      title={query.data?.card.name ?? t('projects.one')}
      width="columns"
      query={query}
      actions={
        manages && (
          <IconButton
            icon="create-outline"
            label={t('projects.edit')}
            onPress={() => open('editProject', { projectId })}
          />
        )
      }
      toolbar={!isDesk && !isRefused && chips}
      footer={!isDesk && !isRefused && action}
    >
      <Loaded query={query}>
        {(project) =>
          isDesk ? (
            <Columns
              side={
                <>
                  {chips}
                  {action}
                  <Section project={project} />
                </>
              }
            >
              <Overview project={project} />
            </Columns>
          ) : (
            <Section project={project} />
          )
        }
      </Loaded>
    </Screen>
  );
}
