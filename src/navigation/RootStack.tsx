import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { BillDetailScreen } from '@/features/bills/BillDetailScreen';
import { BillFormScreen } from '@/features/bills/BillFormScreen';
import { CollectDuesScreen } from '@/features/collections/CollectDuesScreen';
import { ReceiptScreen } from '@/features/collections/ReceiptScreen';
import { ReceivePaymentScreen } from '@/features/collections/ReceivePaymentScreen';
import { StatementScreen } from '@/features/collections/StatementScreen';
import { ConsultancyDetailScreen } from '@/features/consultancies/ConsultancyDetailScreen';
import { ConsultancyFormScreen } from '@/features/consultancies/ConsultancyFormScreen';
import { FarmerDetailScreen } from '@/features/farmers/FarmerDetailScreen';
import { FarmerFormScreen } from '@/features/farmers/FarmerFormScreen';
import { DueVisitsScreen } from '@/features/home/DueVisitsScreen';
import { TemplateFormScreen } from '@/features/schedules/TemplateFormScreen';
import { TemplatesScreen } from '@/features/schedules/TemplatesScreen';
import { CycleFormScreen } from '@/features/seasons/CycleFormScreen';
import { VisitDetailScreen } from '@/features/visits/VisitDetailScreen';
import { VisitFormScreen } from '@/features/visits/VisitFormScreen';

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
    </Stack.Navigator>
  );
}
