import type { Package } from '@/domain/booking/records';
import type { Installment, Payment } from '@/domain/studio/records';
import { combineLive, type Live } from '@/services/live/live';
import { useCollection, useRecord } from '@/services/live/use-live';

export interface PackageAccount {
  sold: Package;
  installments: Installment[];
  payments: Payment[];
}

export function usePackage(packageId: string): Live<PackageAccount> {
  const { data, ...state } = combineLive({
    sold: useRecord('packages', packageId),
    installments: useCollection('installments', { where: [['packageId', '==', packageId]] }),
    payments: useCollection('payments', { where: [['packageId', '==', packageId]] }),
  });
  if (!data) return { ...state, data };
  const { sold } = data;
  return sold
    ? { ...state, data: { ...data, sold } }
    : { ...state, data: undefined, trouble: 'notFound' };
}
