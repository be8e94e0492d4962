import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startDemo } from './demo';

let demoServer;
before(async () => (demoServer = await startDemo()));
after(() => demoServer.stop());

const inDemo = (name, play) =>
  test(name, async () => {
    const demo = await demoServer.open();
    try {
      await play(demo);
    } finally {
      await demo.page.screenshot({
        path: `screenshots/demo/${name.replace(/\W+/g, '-')}.png`,
      });
      await demo.page.close();
    }
    assert.deepEqual(demo.complaints, []);
  });

const seeCardColour = (demo, colour) =>
  demo.page.waitForFunction(
    `getComputedStyle(document.querySelector('[data-testid=phase-card]')).backgroundColor === '${colour}'`,
  );

/** An open row has slid past the phone's left edge. */
const seeOnlyRowOpen = (demo, place) =>
  demo.page.waitForFunction(name => {
    const edge = document.querySelector('#phone').getBoundingClientRect().left;
    const open = [...document.querySelectorAll('[aria-label^=Repeat]')].filter(
      row => row.offsetHeight > 0 && row.getBoundingClientRect().left < edge,
    );
    return open.length === 1 && open[0].textContent.includes(name);
  }, place);

inDemo('a whole trip, from the form to arrival', async demo => {
  await demo.fillForm('airport', '2027-01-06T17:30', 10);
  await demo.see('The leave time needs your location. Save asks for it.');
  await demo.saveFirstTrip();
  await demo.see('Leave at 16:56');
  await seeCardColour(demo, 'rgb(21, 128, 61)');

  await demo.press('5 km further');
  await demo.press('+1 min');
  await demo.see('Leave at 16:48');
  await demo.see('8 min earlier than at 16:00');

  await demo.press('Kill the app');
  await demo.press('+15 min');
  await demo.press('Open the app');
  await demo.seePhase('Relax');
  await demo.press('+15 min');
  await demo.press('+5 min');
  await seeCardColour(demo, 'rgb(250, 204, 21)');

  await demo.choose('Signal', 'None');
  await demo.press('+15 min');
  await seeCardColour(demo, 'rgb(220, 38, 38)');
  await demo.see(/^You are \d min late$/);
  await demo.see(/^Traffic not updated since 16:3\d$/);
  assert.deepEqual(await demo.listed('Delivered alerts').allTextContents(), [
    '16:33 Get ready: Leave at 16:48 for Riverton Airport.',
    '16:48 Leave now: Riverton Airport by 17:30.',
  ]);

  await demo.choose('Signal', 'Good');
  await demo.press('On my way');
  await demo.see(/^\d min late$/);
  await demo.press('Open in maps');
  await demo.press('Waze');
  await demo
    .listed('Links opened')
    .getByText('waze://?ll=40.620000,-74.930000&navigate=yes')
    .waitFor();
  await demo.press('Go there');
  await demo.see(/^Arrived \d+ min early$/);
});

inDemo('paste, settings, history and Siri', async demo => {
  await demo.press('Settings');
  await demo.type('Default buffer (min)', '5');
  await demo.press('Back');

  await demo.press('New trip');
  await demo.press('Paste confirmation');
  await demo.see('Check the details');
  await demo.page.screenshot({ path: 'screenshots/demo/paste.png' });
  await demo.press('Use');
  await demo.see('Harbour Dental Clinic');
  await demo.see('10:30 tomorrow');
  await demo.saveFirstTrip();
  await demo.see('Leave at 10:10 tomorrow');

  await demo.press('Say: start a trip');
  await demo.press('Say: yes');
  await demo.page
    .getByText('Leave at 17:31 to reach Riverton Airport by 18:00.')
    .waitFor();
  await demo.press('Cancel trip');
  await demo.press('Yes, cancel it');

  await demo.press('History');
  for (const place of ['Harbour Dental', 'Riverton Airport']) {
    await demo.swipeLeft(new RegExp(`^Repeat ${place}`));
    await seeOnlyRowOpen(demo, place);
  }
  await demo.button('Delete').first().click();
  await demo.button(/^Repeat Riverton Airport/).waitFor({ state: 'detached' });
  await demo.press(/^Repeat Harbour Dental/);
  await demo.see('Leave at 10:10 tomorrow, get ready at 09:55');
});

inDemo(
  'the sample trip runs from green to red with one alert each',
  async demo => {
    await demo.press('Play a sample trip');
    for (const phase of ['Relax', 'Get ready', 'Leave'])
      await demo.seePhase(phase);
    await demo.listed('Delivered alerts').nth(1).waitFor();
    const alerts = await demo.listed('Delivered alerts').allTextContents();
    assert.deepEqual(
      alerts.map(alert => /^\S+ ([^:]+)/.exec(alert)[1]),
      ['Get ready', 'Leave now'],
    );
  },
);
