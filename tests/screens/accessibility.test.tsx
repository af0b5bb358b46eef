import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { openSignedInApp, renderApp, type TestApp } from '../support/app';
import {
  buildBill,
  buildConsultancy,
  buildFarmer,
  buildPayment,
  buildPrescriptionLine,
  buildSeasonCycle,
  buildVisit,
} from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { createTestDevice } from '../support/device';
import { seedRecords } from '../support/seed';

interface Control {
  role: string | undefined;
  label: string | undefined;
}

function isTextInput({ type }: ReactTestInstance): boolean {
  return String(type) === 'TextInput';
}

/** Pressable gives its native view an onClick. A backdrop opts out with `accessible`. */
function isControl(element: ReactTestInstance): boolean {
  const { type, props } = element;
  if (typeof type !== 'string' || props.accessible === false) return false;
  const isInteractive = isTextInput(element) || 'onClick' in props || 'onPress' in props;
  return isInteractive && !isHiddenFromAccessibility(element);
}

function listControls(): Control[] {
  return screen.root.findAll(isControl).map((element: ReactTestInstance) => {
    const { role, accessibilityRole, accessibilityLabel } = element.props;
    return {
      role: isTextInput(element) ? 'textbox' : (role ?? accessibilityRole),
      label: accessibilityLabel,
    };
  });
}

/** Waits for the control named `loadedLabel`, which shows that the screen has its content. */
async function expectLabelledControls(app: TestApp, loadedLabel: string | RegExp) {
  await app.findAllByLabelText(loadedLabel);
  const controls = listControls();
  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label }) => !role || !label?.trim())).toEqual([]);
}

async function openAppWithRecords(): Promise<TestApp> {
  const { admin, variants } = await createTestClinic({ hasCatalog: true });
  const farmer = buildFarmer({ name: 'Ramesh Patil' });
  const farmerId = farmer.id;
  const bill = buildBill({ farmerId });
  const lines = [buildPrescriptionLine({ variantId: variants[0]!.id })];
  await seedRecords(admin, {
    farmer: [farmer],
    seasonCycle: [buildSeasonCycle({ farmerId })],
    consultancy: [buildConsultancy({ farmerId })],
    visit: [buildVisit({ farmerId, memberId: admin.id, lines })],
    bill: [bill],
    payment: [buildPayment({ billId: bill.id, amount: 100 })],
  });
  return openSignedInApp(admin);
}

describe('every control has a role and a label', () => {
  test('before sign-in', async () => {
    const app = renderApp(createTestDevice());
    await expectLabelledControls(app, 'Password');

    await app.press(/^Forgot/);
    await expectLabelledControls(app, 'Back');
  });

  test('on the tabs', async () => {
    const app = await openAppWithRecords();
    const loadedLabels = {
      Home: /^Ramesh Patil/,
      Farmers: /^Ramesh Patil/,
      Calendar: /^Ramesh Patil/,
      Bills: /Ramesh Patil/,
      Reports: /^Collected/,
      More: 'Sign out',
    };

    for (const [tab, loadedLabel] of Object.entries(loadedLabels)) {
      await app.pressTab(tab);
      await expectLabelledControls(app, loadedLabel);
    }
  });

  test("on a farmer's detail, menu and form", async () => {
    const app = await openAppWithRecords();
    await app.pressTab('Farmers');

    await app.press(/^Ramesh Patil/);
    await expectLabelledControls(app, 'New bill');
    await app.press('More actions');
    await expectLabelledControls(app, 'Edit farmer');
    await app.press('Edit farmer');
    await expectLabelledControls(app, 'Village');
  });

  test("on a visit's detail, form and product sheet", async () => {
    const app = await openAppWithRecords();

    await app.press(/^Ramesh Patil · /);
    await expectLabelledControls(app, 'Edit');
    await app.press('Edit');
    await expectLabelledControls(app, 'Add product');
    await app.press('Add product');
    await app.press(/Sunshield/);
    await expectLabelledControls(app, 'Dose');
  });

  test("on a bill's detail and payment sheet", async () => {
    const app = await openAppWithRecords();
    await app.pressTab('Bills');

    await app.press(/Ramesh Patil/);
    await expectLabelledControls(app, 'Record payment');
    await app.press('Record payment');
    await expectLabelledControls(app, /^Amount/);
  });

  test('on the Bill Form', async () => {
    const app = await openAppWithRecords();

    await app.press('New bill');

    await expectLabelledControls(app, 'Description');
  });

  test('on the screens of the More tab', async () => {
    const app = await openAppWithRecords();
    await app.pressTab('More');
    const screens: [row: string | RegExp, loadedLabel: RegExp][] = [
      [/^Sync status/, /^Sync now/],
      ['Catalog', /Fungicide/],
      [/templates/i, /template/i],
      ['Clinic settings', /logo/i],
      ['Team', /Vikram Pawar/],
      [/^Export/, /^Share Excel/],
      ['Change password', /^New password/],
    ];

    for (const [row, loadedLabel] of screens) {
      await app.press(row);
      await expectLabelledControls(app, loadedLabel);
      await app.press('Back');
    }
  });
});
