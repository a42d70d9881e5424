import {
  Card,
  ChoiceField,
  FormScreen,
  Loaded,
  MoneyField,
  SelectField,
  TextField,
  useForm,
} from '@/components/kit';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { type ProjectDetail, useProject, useProjectPeople, useSaveProject } from '@/hooks/projects';
import { useT } from '@/locales';
import { grouped } from '@domain/amounts';
import { projectForm, projectStatus } from '@domain/projects';
import { OnceLoaded } from './OnceLoaded';
import { SiteField } from './SiteField';

const fieldsOf = (project?: ProjectDetail) => ({
  name: project?.card.name ?? '',
  client: project?.card.client ?? '',
  status: project?.card.status ?? 'active',
  budget: grouped(project?.cost?.budget || ''),
  team: project?.team.map(({ id }) => id) ?? [],
  site: project?.site ?? null,
});

function ProjectForm({ project }: { project?: ProjectDetail }) {
  const t = useT();
  const open = useOpen();
  const goBack = useGoBack();
  const people = useProjectPeople(project?.card.id);
  const save = useSaveProject(project?.card.id);
  const form = useForm(projectForm, fieldsOf(project), async (values) => {
    const projectId = await save(values);
    goBack();
    if (!project) open('project', { projectId });
  });

  return (
    <FormScreen form={form} title={t(project ? 'projects.edit' : 'projects.add')}>
      <Card>
        <TextField form={form} name="name" kind="name" label={t('projects.form.name')} />
        <TextField form={form} name="client" kind="name" label={t('projects.form.client')} />
        <MoneyField form={form} name="budget" label={t('projects.form.budget')} />
        <Loaded query={people}>
          {(members) => (
            <SelectField
              form={form}
              name="team"
              label={t('projects.team')}
              hint={t('projects.form.teamHelp')}
              choices={members.map(({ id, name, role }) => ({
                value: id,
                label: name,
                detail: t(`members.roles.${role}`),
              }))}
            />
          )}
        </Loaded>
        <SiteField
          form={form}
          name="site"
          label={t('projects.form.site')}
          hint={t('projects.form.siteHelp')}
        />
        <ChoiceField
          form={form}
          name="status"
          label={t('projects.status')}
          choices={projectStatus.options.map((value) => ({
            value,
            label: t(`projects.statuses.${value}`),
          }))}
        />
      </Card>
    </FormScreen>
  );
}

export const NewProjectScreen = () => <ProjectForm />;

export function EditProjectScreen({ projectId }: { projectId: string }) {
  const t = useT();
  return (
    <OnceLoaded title={t('projects.edit')} query={useProject(projectId)}>
      {(project) => <ProjectForm project={project} />}
    </OnceLoaded>
  );
}
