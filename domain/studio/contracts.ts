import { z } from 'zod';

import { studioInfoSchema } from './contact-details';
import { extensionSchema, packageTermsSchema, saleSchema } from './packages';
import { paymentPlanSchema } from './payment-plan';
import { paymentSchema } from './payments';
import { newPersonSchema, personDetailsSchema, roleSchema } from './people';
import type { Renewal } from './renewals';
import { command, returning } from '../contract';
import { idSchema, reasonSchema } from '../input/schemas';
import { ADMINS } from '../user';

export interface RenewalList {
  renewals: (Renewal & { memberName: string })[];
  /** False when there were more packages to look at than one answer covers. */
  complete: boolean;
}

const userId = idSchema;
const packageId = idSchema;

export const studioContracts = {
  saveStudioInfo: command(ADMINS, studioInfoSchema),

  addPerson: returning<{ userId: string }>()(ADMINS, newPersonSchema),
  updatePerson: command(ADMINS, personDetailsSchema.extend({ userId })),
  changeRole: command(ADMINS, roleSchema.extend({ userId })),

  sellPackage: command(ADMINS, saleSchema.safeExtend({ packageId, memberId: idSchema })),
  updatePackage: command(ADMINS, packageTermsSchema.safeExtend({ packageId })),
  extendPackage: command(ADMINS, extensionSchema.extend({ packageId })),
  deletePackage: command(ADMINS, z.object({ packageId })),
  listRenewals: returning<RenewalList>()(ADMINS, z.object({})),

  /** Replaces a package's installments. Its price becomes their sum. */
  setPaymentPlan: command(ADMINS, paymentPlanSchema.extend({ packageId })),
  recordPayment: command(
    ADMINS,
    paymentSchema.extend({ paymentId: idSchema, installmentId: idSchema }),
  ),
  reversePayment: command(ADMINS, z.object({ paymentId: idSchema, reason: reasonSchema })),
};
