import { openSignedInApp } from '../support/app';
import { buildBill, buildFarmer, buildVisit } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { createTestDevice } from '../support/device';
import { seedRecords } from '../support/seed';
import { pullToRefresh } from '../support/settingsScreens';

test.each(['Home', 'Farmers', 'Calendar', 'Bills'])(
  'pulling down the %s tab fetches new records',
  async (tab) => {
    const { admin, apiUrl } = await createTestClinic();
    const device = createTestDevice({ apiUrl });
    // Without live updates and timers, only the refresh can deliver the records.
    device.network.setSocketsEnabled(false);
    device.clock.freeze();
    const app = await openSignedInApp(admin, device);
    await app.findByRole('button', { name: /Synced/ });
    await app.pressTab(tab);
    const farmer = buildFarmer({ name: 'Ramesh Patil' });
    await seedRecords(admin, {
      farmer: [farmer],
      visit: [buildVisit({ farmerId: farmer.id, memberId: admin.id })],
      bill: [buildBill({ farmerId: farmer.id })],
    });
    expect(app.queryByText(/Ramesh Patil/)).not.toBeOnTheScreen();

    pullToRefresh(app);

    expect(await app.findAllByText(/Ramesh Patil/)).not.toHaveLength(0);
  },
);
