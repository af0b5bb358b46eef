import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ChangePasswordScreen } from '@/features/auth/ChangePasswordScreen';
import { BillDetailScreen } from '@/features/bills/BillDetailScreen';
import { BillFormScreen } from '@/features/bills/BillFormScreen';
import { CollectDuesScreen } from '@/features/collections/CollectDuesScreen';
import { ReceiptScreen } from '@/features/collections/ReceiptScreen';
import { ReceivePaymentScreen } from '@/features/collections/ReceivePaymentScreen';
import { StatementScreen } from '@/features/collections/StatementScreen';
import { CatalogScreen } from '@/features/catalog/CatalogScreen';
import { ProductFormScreen } from '@/features/catalog/ProductFormScreen';
import { ClinicFormScreen } from '@/features/clinic/ClinicFormScreen';
import { ClinicSettingsScreen } from '@/features/clinic/ClinicSettingsScreen';
import { ConsultancyDetailScreen } from '@/features/consultancies/ConsultancyDetailScreen';
import { ConsultancyFormScreen } from '@/features/consultancies/ConsultancyFormScreen';
import { FarmerDetailScreen } from '@/features/farmers/FarmerDetailScreen';
import { FarmerFormScreen } from '@/features/farmers/FarmerFormScreen';
import { DueVisitsScreen } from '@/features/home/DueVisitsScreen';
import { MonthEndScreen } from '@/features/reports/MonthEndScreen';
import { ReportRecordsScreen } from '@/features/reports/ReportRecordsScreen';
import { TemplateFormScreen } from '@/features/schedules/TemplateFormScreen';
import { TemplatesScreen } from '@/features/schedules/TemplatesScreen';
import { CycleFormScreen } from '@/features/seasons/CycleFormScreen';
import { ExportScreen } from '@/features/spreadsheets/ExportScreen';
import { ImportScreen } from '@/features/spreadsheets/ImportScreen';
import { VisitDetailScreen } from '@/features/visits/VisitDetailScreen';
import { VisitFormScreen } from '@/features/visits/VisitFormScreen';
import { SyncLogScreen } from '@/features/sync/SyncLogScreen';
import { SyncStatusScreen } from '@/features/sync/SyncStatusScreen';
import { TeamScreen } from '@/features/team/TeamScreen';

import { stackOptions } from './options';
import type { RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<RootRoutes>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="FarmerDetail" component={FarmerDetailScreen} />
      <Stack.Screen name="FarmerForm" component={FarmerFormScreen} />
      <Stack.Screen name="CycleForm" component={CycleFormScreen} />
      <Stack.Screen name="ConsultancyDetail" component={ConsultancyDetailScreen} />
      <Stack.Screen name="ConsultancyForm" component={ConsultancyFormScreen} />
      <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
      <Stack.Screen name="VisitForm" component={VisitFormScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
      <Stack.Screen name="DueVisits" component={DueVisitsScreen} />
      <Stack.Screen name="BillDetail" component={BillDetailScreen} />
      <Stack.Screen name="BillForm" component={BillFormScreen} />
      <Stack.Screen name="CollectDues" component={CollectDuesScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen name="ReceivePayment" component={ReceivePaymentScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="SyncLog" component={SyncLogScreen} />
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="ClinicSettings" component={ClinicSettingsScreen} />
      <Stack.Screen name="ClinicForm" component={ClinicFormScreen} />
      <Stack.Screen name="MonthEnd" component={MonthEndScreen} />
      <Stack.Screen name="ReportRecords" component={ReportRecordsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Navigator>
  );
}
