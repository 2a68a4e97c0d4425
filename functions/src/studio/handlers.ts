import type { studioContracts } from '@/domain/studio/contracts';
import { STUDIO_INFO_ID } from '@/domain/studio/records';

import { deletePackage, extendPackage, sellPackage, updatePackage } from './packages';
import { recordPayment, reversePayment, setPaymentPlan } from './payments';
import { addPerson, changeRole, updatePerson } from './people';
import { listRenewals } from './renewals';
import type { Handlers } from '../core/handlers';
import { writeAll } from '../core/store';

export const studioHandlers: Handlers<typeof studioContracts> = {
  saveStudioInfo: (info) => writeAll('studioInfo', [{ ...info, id: STUDIO_INFO_ID }]),
  addPerson,
  updatePerson,
  changeRole,
  sellPackage,
  updatePackage,
  extendPackage,
  deletePackage,
  listRenewals,
  setPaymentPlan,
  recordPayment,
  reversePayment,
};
