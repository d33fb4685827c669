import { sampleCabin, sampleCloseupPath, sampleLap } from '@lotlap/dev/sample/index';
import type { startServer } from '../support/server.ts';
import type { Phone } from './phone.ts';

type Server = Awaited<ReturnType<typeof startServer>>;

/** Goes through each screen and its main states, and calls `visit` at each. Needs a worker and a `scene` camera. */
export async function visitEveryScreen(server: Server, phone: Phone, visit: (name: string) => Promise<void>) {
  const { button, tab, radio, see, page } = phone;
  const at = (name: string, words: string | RegExp) => see(words).then(() => visit(name));
  const press = (label: string | RegExp) => button(label).click();
  const dealer = await server.addDealer();

  await phone.open();
  await at('sign-in', 'Sign in');
  const code = await phone.askForCode(dealer.email);
  await at('code', 'Enter your code');
  await phone.fill({ 'Six-digit code': code });
  await at('inventory-empty', /No vehicles yet/);
  await press('Add vehicle');
  await press('Save');
  await at('vehicle-form-errors', 'Make is required');
  await phone.fill({
    VIN: '1HGCM82633A004352',
    'Stock number': 'A1',
    Year: '2021',
    Make: 'Honda',
    Model: 'Accord',
  });
  await press('Save');
  await at('exterior-empty', 'Shoot spin');
  for (const name of ['Interior', 'Hotspots', 'Outputs'])
    await tab(name)
      .click()
      .then(() => visit(`${name.toLowerCase()}-empty`));

  await phone.context.setOffline(true);
  await tab('Interior').click();
  await phone.show(sampleCabin[0]!.path);
  await press('Shoot interior');
  await phone.walk({ kind: 'interior', count: 12, to: 2, scenes: sampleCabin.map(({ path }) => path) });
  await visit('interior-capture');
  await phone.toggle('Automatic shutter').click();
  await at('interior-capture-manual', 'Manual shutter');
  await press('Close camera');
  await at('interior-offline', '2 photos waiting to upload');
  await tab('Exterior').click();
  await phone.show(sampleLap[0]!.path);
  await press('Shoot spin');
  const upright = page.viewportSize()!;
  if (upright.height > upright.width)
    await page.setViewportSize({ width: upright.height, height: upright.width });
  await at('spin-capture', 'Angle 1 of 36');
  await press('Close camera');
  await page.setViewportSize(upright);
  await press('Import photos');
  await at('import-start', 'Choose photos');
  await phone.choose(
    'Choose photos',
    sampleLap.map(({ path }) => path),
  );
  await at('import', 'Find the nose');
  await press('Back');
  await press('Back');
  await at('inventory-offline', 'Inventory');
  await press(/Honda/);
  await press('Edit vehicle');
  await press('Delete vehicle');
  await at('confirm-delete', 'Cancel');
  await phone.confirm('Delete');
  await button('Add vehicle').waitFor();
  await phone.context.setOffline(false);

  await dealer.seedVehicles(8);
  const long = {
    make: 'Mercedes-Benz',
    model: 'GLC 300 4MATIC Coupe AMG Line',
    stockNo: 'CONSIGN-2026-00417',
  };
  const { id } = await dealer.addSampleVehicle('published', long);
  await server.sql('update vehicles set off_lot = true where id = $1', [id]);
  await phone.open();
  await at('inventory', 'Off the lot');
  await press(/Mercedes/);
  await at('exterior', 'Frames');
  await press('Frame 1: Done');
  await at('frame', 'Retake');
  await phone.confirm('Close');
  await press('Edit spin');
  await phone.toggle(/^Crop/).click();
  await at('spin-editor', /Drag the corners/);
  await press('Back');
  await phone.confirm('Discard');
  await tab('Hotspots').click();
  await press('Damage report');
  await at('report-empty', 'No damage is marked');
  await press('Back');
  await press('Add hotspot');
  await radio('Damage').click();
  await phone.fill({ Title: 'Scuff and two stone chips above the front wheel arch' });
  await phone.choose('Choose photo', sampleCloseupPath);
  await at('hotspot-form', 'Remove photo');
  await press(/^Panel/);
  await at('panels', 'Grille');
  await radio('Hood').click();
  await press('Save');
  await at('hotspots', 'Unpublished changes');
  await press('Damage report');
  await at('report', 'Hood');
  await press('Back');
  await tab('Outputs').click();
  await at('outputs', 'Share link');
  await press('Export tiles');
  await at('outputs-job', 'Share manifest');
  await server.sql(
    `update frames set fault = (array['blurred', 'cut_off', 'no_car', 'odd_outline'])[index] where vehicle_id = $1`,
    [id],
  );
  await press('Publish');
  await at('faults', 'Publish anyway');
  await phone.confirm('Close');
  await tab('Exterior').click();
  await at('exterior-faults', 'The photo is blurred');
  await press('Back');

  await press('Settings');
  await at('settings', 'Sign out');
  const formsByScreen = {
    Backgrounds: {},
    Staff: {},
    'Inventory feed': { 'Set up a feed': 'Sync automatically', 'Import a file': 'Choose a file' },
    'Delivery targets': { 'Add FTP target': 'Photo names', 'Add API target': 'Signing secret' },
    'API keys': {},
  };
  const toName = (label: string) => label.toLowerCase().replaceAll(' ', '-');
  for (const [title, forms] of Object.entries(formsByScreen)) {
    await press(new RegExp(`^${title}`));
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'detached' });
    await at(toName(title), title);
    for (const [label, expectedText] of Object.entries<string>(forms)) {
      await press(new RegExp(`^${label}`));
      await at(toName(label), expectedText);
      await press('Back');
    }
    await press('Back');
  }
}
