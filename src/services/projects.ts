import { z } from 'zod';
import { attachmentList } from '@domain/attachments';
import { projectPlace } from '@domain/geo';
import { ROLES } from '@domain/permissions';
import { projectCard, projectCost, type ProjectForm } from '@domain/projects';
import { materialUsage } from '@domain/stock';
import { rpc, saved } from './call';
import { named, noteList } from './notes';
import { task } from './tasks';

const person = named.extend({ role: z.enum(ROLES) });

const lists = z.object({
  tasks: z.array(task),
  reports: noteList,
  photos: attachmentList,
  documents: attachmentList,
  notes: noteList,
});

const projectDetail = lists.omit({ notes: true }).extend({
  card: projectCard,
  site: projectPlace.shape.site,
  cost: projectCost.nullable(),
  team: z.array(person),
  usage: materialUsage,
});

const cards = z.array(projectCard);
const people = z.array(person.extend({ onTeam: z.boolean() }));

export type ProjectDetail = z.output<typeof projectDetail>;
export type Lists = z.output<typeof lists>;

export interface ListOf<Name extends keyof Lists> {
  list: Name;
  projectId: string;
  taskId?: string;
}

export const fetchProjects = (companyId: string, done: boolean) =>
  rpc('project_cards', { p_company: companyId, p_done: done }, cards);

/** With the first `most` items of each of its lists. */
export const fetchProject = (companyId: string, projectId: string, most: number) =>
  rpc(
    'project_detail',
    { p_company: companyId, p_project: projectId, p_most: most },
    projectDetail,
  );

export function fetchList<Name extends keyof Lists>(
  companyId: string,
  { list, projectId, taskId, search, most }: ListOf<Name> & { search: string; most: number },
) {
  const replies: { [Each in keyof Lists]: z.ZodType<Lists[Each]> } = lists.shape;
  return rpc(
    'project_list',
    {
      p_company: companyId,
      p_project: projectId,
      p_task: taskId,
      p_list: list,
      p_search: search,
      p_most: most,
    },
    replies[list],
  );
}

export const fetchPeople = (companyId: string, projectId?: string) =>
  rpc('project_people', { p_company: companyId, p_project: projectId }, people);

export const saveProject = (form: ProjectForm & { id: string; companyId: string }) =>
  rpc(
    'save_project',
    {
      p_id: form.id,
      p_company: form.companyId,
      p_name: form.name,
      p_client: form.client,
      p_status: form.status,
      p_budget: form.budget,
      p_team: form.team,
      p_site: form.site ?? undefined,
    },
    saved,
  );
