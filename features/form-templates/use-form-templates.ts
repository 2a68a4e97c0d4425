import { type FormTemplates, TEMPLATE_IDS } from '@/domain/account/records';
import { templatesById } from '@/domain/account/templates';
import type { Live } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';

export function useFormTemplates(): Live<FormTemplates> {
  const live = useCollection('formTemplates', { limit: TEMPLATE_IDS.length });
  const templates = live.data && templatesById(live.data);
  return templates === null
    ? { ...live, data: undefined, trouble: live.trouble ?? 'formsNotSetUp' }
    : { ...live, data: templates };
}
