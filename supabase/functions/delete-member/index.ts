import { resultOf, service } from '../_shared/clients.ts';
import { memberTarget } from '../_shared/domain/members.ts';
import { deleteLogin } from '../_shared/logins.ts';
import { serveAction } from '../_shared/serve.ts';

// Storage removes at most 1,000 files a call.
const FILES_A_CALL = 500;

async function removeFiles(paths: string[]) {
  for (let start = 0; start < paths.length; start += FILES_A_CALL) {
    const { error } = await service.storage
      .from('files')
      .remove(paths.slice(start, start + FILES_A_CALL));
    if (error) throw error;
  }
}

// The database remembers what is left to remove until the last step, so a retry finishes the job.
serveAction(memberTarget, async ({ companyId, memberId }, actor) => {
  const [left] = await resultOf(
    service.rpc('erase_member', { p_actor: actor, p_company: companyId, p_member: memberId }),
  );
  await removeFiles(left?.stored_files ?? []);
  if (left?.unused_login) await deleteLogin(left.unused_login);
  return resultOf(service.rpc('finish_erasure', { p_member: memberId }));
});
