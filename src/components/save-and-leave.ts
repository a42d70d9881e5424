import { useGoBack } from '@/hooks/navigation';
import { useT } from '@/locales';
import { toast } from './kit';

/** How a form usually ends: it saves, says so, and goes back. */
export function useSaveAndLeave<Values>(save: (values: Values) => Promise<unknown>) {
  const t = useT();
  const goBack = useGoBack();
  return async (values: Values) => {
    await save(values);
    toast(t('common.saved'));
    goBack();
  };
}
