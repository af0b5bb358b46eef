import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { CalendarDate, Language } from '@/domain/records';
import type { ItemSheetParams } from '@/features/catalog/forms/editedItem';
import type { Figure, ReportFilter } from '@/features/reports/conditions';

export type AuthRoutes = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  AcceptInvitation: undefined;
};

export type TabRoutes = {
  Home: undefined;
  Farmers: undefined;
  Calendar: { date: CalendarDate } | undefined;
  Bills: undefined;
  Reports: undefined;
  More: undefined;
};

/** A form edits the record whose id it is given, and creates one otherwise. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  FarmerDetail: { farmerId: string };
  FarmerForm: { farmerId?: string; plotOfFarmerId?: string };
  CycleForm: { farmerId: string; cycleId?: string };
  ConsultancyDetail: { consultancyId: string };
  ConsultancyForm: { consultancyId?: string; farmerId?: string };

  VisitDetail: { visitId: string };
  VisitForm: {
    visitId?: string;
    /** Opens a planned visit as done, today, by the signed-in member. */
    startsVisit?: boolean;
    farmerId?: string;
    consultancyId?: string;
    date?: CalendarDate;
    /** The default is "planned" for a future date, and "done" otherwise. */
    status?: 'planned' | 'done';
  };
  DueVisits: undefined;
  Templates: undefined;
  TemplateForm: { templateId?: string; sourceVisitId?: string };

  /** `recordsPayment` or `editedPaymentId` opens the payment sheet. */
  BillDetail: { billId: string; recordsPayment?: boolean; editedPaymentId?: string };
  BillForm: { billId?: string; farmerId?: string; consultancyId?: string; billsFee?: boolean };
  ReceivePayment: { farmerId: string };
  /** The payments' shared receiptId, or the id of a payment that has none. */
  Receipt: { receiptId: string };
  Statement: { farmerId: string };
  CollectDues: undefined;

  ReportRecords: { figure: Figure; filter: ReportFilter };
  MonthEnd: { memberId: string | null };

  /** The params open an item's sheet. A screen that opened with them closes with that sheet. */
  Catalog: ItemSheetParams | undefined;
  ProductForm: { typeName?: string };
  ClinicSettings: undefined;
  ClinicForm: { section: 'profile' | 'billing' } | { section: 'reminder'; language: Language };
  Team: undefined;
  ChangePassword: undefined;
  Import: { kind: 'farmers' | 'catalog' };
  Export: undefined;
  SyncStatus: undefined;
  SyncLog: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = StackScreenProps<AuthRoutes, Name>;
export type RootScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<RootRoutes>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented typing
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
