import { ADMINS } from '@/domain/user';
import type { Route, Routes } from '@/services/navigation';

import { StudioDetailsScreen } from './studio-details-screen';
import type { MemberView } from '../members/member-records';
import { MemberScreen } from '../members/member-screen';
import { RenewalsScreen } from '../members/renewals-screen';
import { OverdueScreen } from '../payments/overdue-screen';
import { PackageScreen } from '../payments/package-screen';
import { PaymentPlanScreen } from '../payments/payment-plan-screen';
import { SellPackageScreen } from '../payments/sell-package-screen';
import { TakingsScreen } from '../payments/takings-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    StudioDetails: undefined;
    Member: { memberId: string; view?: MemberView };
    SellPackage: { memberId: string };
    Package: { packageId: string };
    PaymentPlan: { packageId: string };
    Overdue: undefined;
    Renewals: undefined;
    Takings: undefined;
  }
}

const forAdmins = (path: string, screen: Route['screen']): Route => ({
  path,
  access: ADMINS,
  screen,
});

export const studioRoutes: Routes = {
  StudioDetails: forAdmins('content/studio', () => StudioDetailsScreen),
  Member: forAdmins('members/:memberId', () => MemberScreen),
  SellPackage: forAdmins('members/:memberId/sell', () => SellPackageScreen),
  Package: forAdmins('packages/:packageId', () => PackageScreen),
  PaymentPlan: forAdmins('packages/:packageId/installments', () => PaymentPlanScreen),
  Overdue: forAdmins('today/overdue', () => OverdueScreen),
  Renewals: forAdmins('today/renewals', () => RenewalsScreen),
  Takings: forAdmins('today/payments', () => TakingsScreen),
};
