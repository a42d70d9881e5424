import { requestAdvance } from '@/services/advances';
import type { AdvanceForm } from '@domain/advances';
import { useWrite } from './data';

/** Resolves to the request's id. A draft brings its own. */
export const useRequestAdvance = () =>
  useWrite(async (form: AdvanceForm & { id?: string }, request) => {
    const id = form.id ?? request.id;
    await requestAdvance({ ...form, ...request, id });
    return id;
  });
