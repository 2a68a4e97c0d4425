import { showToast } from '@/components/overlays/toast';
import { errorText } from '@/localization/error-text';
import { toRefusal } from '@/services/firebase/errors';

/** For work that `useAction` does not suit: every tap counts, or the button's view is gone. */
export function showFailure(error: unknown): void {
  showToast(errorText(toRefusal(error)));
}
