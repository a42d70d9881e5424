import { MyTasksScreen } from '@/screens/projects/MyTasksScreen';
import { EditProjectScreen, NewProjectScreen } from '@/screens/projects/ProjectFormScreen';
import { ProjectScreen } from '@/screens/projects/ProjectScreen';
import { ProjectsScreen } from '@/screens/projects/ProjectsScreen';
import { ReportScreen } from '@/screens/projects/ReportScreen';
import { EditTaskScreen, NewTaskScreen } from '@/screens/projects/TaskFormScreen';
import { TaskNoteScreen } from '@/screens/projects/TaskNoteScreen';
import { TaskScreen } from '@/screens/projects/TaskScreen';
import { ROLES } from '@domain/permissions';
import type { RouteTable } from './route';

const WORKS = ['projects', 'projectsManage'] as const;
const MANAGES = ['projectsManage'] as const;

export const projectsRoutes = {
  projects: {
    path: 'projects',
    title: 'projects.title',
    screen: ProjectsScreen,
    needs: WORKS,
    module: { icon: 'briefcase', group: 'main', tabFor: ROLES },
  },
  newProject: {
    path: 'projects/new',
    title: 'projects.add',
    screen: NewProjectScreen,
    needs: MANAGES,
  },
  project: {
    path: 'projects/:projectId',
    title: 'projects.one',
    screen: ProjectScreen,
    needs: WORKS,
  },
  editProject: {
    path: 'projects/:projectId/edit',
    title: 'projects.edit',
    screen: EditProjectScreen,
    needs: MANAGES,
  },
  newReport: {
    path: 'projects/:projectId/report',
    title: 'projects.report.title',
    screen: ReportScreen,
    needs: WORKS,
  },
  newTask: {
    path: 'projects/:projectId/new-task',
    title: 'projects.task.add',
    screen: NewTaskScreen,
    needs: MANAGES,
  },
  myTasks: { path: 'tasks', title: 'projects.task.mine', screen: MyTasksScreen, needs: WORKS },
  task: { path: 'tasks/:taskId', title: 'projects.task.one', screen: TaskScreen, needs: WORKS },
  editTask: {
    path: 'tasks/:taskId/edit',
    title: 'projects.task.edit',
    screen: EditTaskScreen,
    needs: MANAGES,
  },
  newTaskNote: {
    path: 'tasks/:taskId/note',
    title: 'projects.note.title',
    screen: TaskNoteScreen,
    needs: WORKS,
  },
} satisfies RouteTable;
