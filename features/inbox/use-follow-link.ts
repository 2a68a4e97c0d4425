import { useLinkTo } from '@react-navigation/native';

import { showToast } from '@/components/overlays/toast';
import { audienceOf } from '@/domain/user';
import { errorText } from '@/localization/error-text';
import { useProfile } from '@/services/session/profile';

/** Opens a message's link, or says why not: the user's role or forms may have changed since. */
export function useFollowLink(): (link: string) => void {
  const linkTo = useLinkTo();
  const audience = audienceOf(useProfile());
  return (link) => {
    try {
      linkTo(link);
    } catch {
      showToast(errorText({ code: audience === 'unregistered' ? 'formsUnsigned' : 'forbidden' }));
    }
  };
}
