import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  fetchList,
  fetchPeople,
  fetchProject,
  fetchProjects,
  type ListOf,
  type Lists,
  saveProject,
} from '@/services/projects';
import type { ProjectForm } from '@domain/projects';
import { useRead, useWrite } from './data';

export type { ProjectDetail } from '@/services/projects';

const PAGE = 18;
const TYPING_PAUSE = 300;

/** One more than is shown, which tells whether there are more. */
export const FIRST_READ = PAGE + 1;

export const useProjects = (done: boolean) =>
  useRead(['projects', done], (companyId) => fetchProjects(companyId, done));

export const useProject = (projectId: string) =>
  useRead(['project', projectId], (companyId) => fetchProject(companyId, projectId, FIRST_READ));

export const useProjectPeople = (projectId?: string) =>
  useRead(['project-people', projectId], (companyId) => fetchPeople(companyId, projectId));

/** Resolves to the project's id. */
export const useSaveProject = (projectId?: string) =>
  useWrite(async (form: ProjectForm, request) => {
    const id = projectId ?? request.id;
    await saveProject({ ...form, ...request, id });
    return id;
  });

/** A list whose first page came with its screen. Only a search, or asking for more, reads again. */
export function useLongList<Name extends keyof Lists>(of: ListOf<Name>, firstPage: Lists[Name]) {
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState({ search: '', most: FIRST_READ });
  useEffect(() => {
    if (typed.trim() === asked.search) return;
    const timer = setTimeout(setAsked, TYPING_PAUSE, { search: typed.trim(), most: FIRST_READ });
    return () => clearTimeout(timer);
  }, [typed, asked.search]);

  const enabled = asked.search !== '' || asked.most > FIRST_READ;
  const query = useRead<Lists[Name][number][]>(
    ['project-list', of, asked],
    (companyId) => fetchList(companyId, { ...of, ...asked }),
    { enabled, placeholderData: keepPreviousData, meta: { fleeting: true } },
  );
  const read: Lists[Name][number][] = (enabled && query.data) || firstPage;
  const isReading = enabled && (query.isPending || query.isPlaceholderData);

  return {
    items: read.slice(0, asked.most - 1),
    search: firstPage.length > PAGE || typed ? { value: typed, onChange: setTyped } : undefined,
    paging: {
      error: query.error,
      isReading,
      hasMore: read.length >= asked.most || (isReading && asked.most > FIRST_READ),
      showMore: () => setAsked({ ...asked, most: asked.most + PAGE }),
      retry: query.refetch,
    },
  };
}

export type Paging = ReturnType<typeof useLongList>['paging'];
