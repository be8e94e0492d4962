import assert from 'node:assert/strict';
import type { DemoPage } from '../demo';
import { demoTest } from '../demoTest';

/** An open row has slid past the phone's left edge. */
const seeOnlyRowOpen = (demo: DemoPage, place: string) =>
  demo.page.waitForFunction(name => {
    const edge = document.getElementById('phone')?.offsetLeft ?? 0;
    const open = [
      ...document.querySelectorAll<HTMLElement>('[aria-label^=Repeat]'),
    ].filter(
      row => row.offsetHeight > 0 && row.getBoundingClientRect().left < edge,
    );
    return open.length === 1 && open[0]?.textContent.includes(name);
  }, place);

demoTest('a whole trip, from the form to arrival', async demo => {
  await demo.fillForm('airport', '2027-01-06T17:30', 10);
  await demo.see('The leave time needs your location. Save asks for it.');
  await demo.saveFirstTrip();
  await demo.see('Leave at 16:56');
  await demo.seePhase('relax');

  await demo.press('5 km further', '+1 min');
  await demo.see('Leave at 16:48');
  await demo.see('Leave time moved 8 min earlier');

  await demo.press('Kill the app', '+15 min', 'Open the app');
  await demo.seePhase('relax');
  await demo.press('+15 min', '+5 min');
  await demo.seePhase('getReady');

  await demo.choose('Signal', 'None');
  await demo.press('+15 min');
  await demo.seePhase('leave');
  await demo.see(/^You are \d min late$/);
  await demo.see(/^Traffic not updated since 16:3\d$/);
  assert.deepEqual(await demo.readList('Delivered alerts'), [
    '16:33 Get ready: Leave at 16:48 for Riverton Airport. (made a sound)',
    '16:48 Leave now: Riverton Airport by 17:30. (made a sound)',
  ]);

  await demo.choose('Signal', 'Good');
  await demo.press('On my way');
  await demo.see(/^\d min late/);
  await demo.press('Jump there');
  await demo.see(/^Arrived \d+ min early$/);
});

demoTest('paste, settings, history and Siri', async demo => {
  await demo.press('Settings');
  await demo.type('Default buffer (min)', '5');
  await demo.press('Back', 'New trip', 'Paste confirmation');
  await demo.see('Check the details');
  await demo.press('Use');
  await demo.see('Harbour Dental Clinic');
  await demo.see('10:30 tomorrow');
  await demo.saveFirstTrip();
  await demo.see('Leave at 10:10 tomorrow');

  await demo.press('Say: start a trip', 'Say: yes');
  await demo.page
    .getByText('Leave at 17:31 to reach Riverton Airport by 18:00.')
    .waitFor();
  await demo.press('Cancel trip', 'Yes, cancel it', 'History');
  for (const place of ['Harbour Dental', 'Riverton Airport']) {
    await demo.swipeLeft(new RegExp(`^Repeat ${place}`));
    await seeOnlyRowOpen(demo, place);
  }
  await demo.click(demo.button('Delete').first());
  await demo.button(/^Repeat Riverton Airport/).waitFor({ state: 'detached' });
  await demo.press(/^Repeat Harbour Dental/);
  await demo.see('Leave at 10:10 tomorrow, get ready at 09:55');
});

demoTest('the picker offers the maps apps that are installed', async demo => {
  await demo.setChecked('Google Maps', false);
  await demo.setChecked('OsmAnd', true);
  await demo.startAirportTrip();
  await demo.press('Open in maps');
  await demo.see('OsmAnd');
  assert.equal(await demo.text('Google Maps').count(), 0);
  await demo.press('Waze');
  await demo
    .listed('Links opened')
    .getByText('waze://?ll=40.620000,-74.930000&navigate=yes')
    .waitFor();
});

demoTest('markup that is pasted or spoken stays text', async demo => {
  const markup = '<b id="injected">Nowhere</b>';
  await demo.choose('Location', 'Always');
  await demo.type('Where to?', markup);
  await demo.press('Say: start a trip');
  await demo.page.getByLabel('Siri says').getByText(markup).waitFor();

  await demo.type('Clipboard', `${markup} 1420 Harbour Street, Riverton`);
  await demo.press('New trip', 'Paste confirmation');
  await demo.see(new RegExp(markup));
  assert.equal(await demo.page.locator('#injected').count(), 0);
});
