import { randomUUID } from 'node:crypto';

/** Calls a function that takes a new id, and resolves to that id. */
async function create(member, fn, args) {
  const all = { p_id: randomUUID(), p_company: member.companyId, ...args };
  await member.call(fn, all);
  return all.p_id;
}

export const saveProject = (member, args = {}) =>
  create(member, 'save_project', {
    p_name: 'Klinik Depok',
    p_client: '',
    p_status: 'active',
    p_budget: 0,
    p_team: [],
    ...args,
  });

export const saveTask = ({ manager, project }, args = {}) =>
  create(manager, 'save_task', { p_project: project.id, p_title: 'Pasang bekisting', ...args });

export const addNote = (member, project, args) =>
  create(member, 'add_note', {
    p_project: project.id,
    p_text: 'Cor selesai',
    p_age_ms: 0,
    ...args,
  });

export const setStatus = (member, task, status, age = 0) =>
  member.call('set_task_status', {
    p_company: member.companyId,
    p_task: task,
    p_status: status,
    p_age_ms: age,
  });

export const projectDetail = (member, { id }) =>
  member.call('project_detail', { p_company: member.companyId, p_project: id, p_most: 20 });

export const bucketOf = async (member) => (await member.client()).storage.from('files');

/** Writes an attachment's row, as the phone does before it uploads. */
export async function announce(member, type, parent, args = {}) {
  const id = await create(member, 'add_attachment', {
    p_parent_type: type,
    p_parent: parent,
    p_name: 'photo.jpg',
    p_extension: 'jpg',
    p_size: 3,
    ...args,
  });
  return { id, path: `${member.companyId}/${parent}/${id}.jpg` };
}

export const upload = async (member, path) =>
  (await bucketOf(member)).upload(path, new Uint8Array([255, 216, 255]), {
    contentType: 'image/jpeg',
  });

export async function attach(member, type, parent) {
  const file = await announce(member, type, parent);
  const { error } = await upload(member, file.path);
  if (error) throw error;
  return file;
}
