import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  listedPlaces,
  shown,
} from '../support/screens';

async function pasted(clipboard) {
  const app = await shown();
  const search = jest.spyOn(app.phone.maps, 'search');
  app.phone.clipboard =
    typeof clipboard === 'string'
      ? { kind: 'text', text: clipboard }
      : clipboard;
  await app.press('New trip');
  expect(app.calls).not.toContain('clipboard.read');
  await app.press('Paste confirmation');
  return { app, searched: () => search.mock.calls.map(([text]) => text) };
}

test('the sheet marks its matches, the address can be edited, and the text is never stored', async () => {
  const { app, searched } = await pasted(
    'Ref QX7781. Your table is today at 7:30 PM.\n77 Market Street, Riverton',
  );
  expect(
    screen.getAllByTestId('paste-match').map(mark => mark.props.children),
  ).toEqual(['today at 7:30 PM', '77 Market Street, Riverton']);
  await app.type('Address', '5 Station Road');
  await app.press('Use');
  await app.press('Save');
  expect(app.seen.trip.destinationName).toBe('Riverton Central Station');
  expect(searched()).toEqual(['5 Station Road']);
  expect([...app.phone.storage.items.values()].join()).not.toContain('QX7781');
});

test('with no street address, only the line that names the place goes to Maps', async () => {
  const { app, searched } = await pasted(
    'Ref QX7781\nLocation: Lakeview Stadium\nTomorrow at 3 PM',
  );
  await app.press('Use');
  expectText('50 Stadium Drive, Riverton');
  expect(new Set(searched())).toEqual(new Set(['Lakeview Stadium']));
});

test.each(['Thanks for your order.', 'Location: Atlantis Arena'])(
  '%j gives no address and an empty form',
  async text => {
    const { app } = await pasted(text);
    expectText('No address found');
    expectNoText('Use');
    await app.press('Close');
    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('');
  },
);

test.each([
  [{ kind: 'empty' }, /no text on the clipboard/],
  [{ kind: 'refused' }, /didn't allow the paste/],
  [{ kind: 'text', text: 'x'.repeat(200001) }, /over 200,000 characters/],
])(
  'a clipboard that cannot be used says why (%#)',
  async (clipboard, message) => {
    await pasted(clipboard);
    expectText(message);
  },
);

describe('after Use the form holds what the sheet showed', () => {
  async function pastedOverAFilledForm(text) {
    const app = await shown();
    app.phone.clipboard = { kind: 'text', text };
    await app.fillForm();
    await app.press('Paste confirmation');
    await app.press('Use');
    await app.press('Save');
    expect(app.seen.trip).toBeNull();
  }

  test('an empty time included', async () => {
    await pastedOverAFilledForm(
      'See you on 19 February 2027 at 10:30.\n1420 Harbour Street, Riverton',
    );
    expectText('Harbour Dental Clinic');
    expectText('Choose when you must arrive');
  });

  test('an empty address included', async () => {
    await pastedOverAFilledForm('See you tomorrow at 10:30 AM.');
    expectText('10:30 tomorrow');
    expectText('Choose a destination');
    expectNoText('Riverton Airport');
  });
});

describe('the choices', () => {
  const choices = () =>
    screen.queryAllByRole('radio').map(row => row.props.accessibilityLabel);

  test('are not listed when there is one of each', async () => {
    await pasted('Today at 7:30 PM.\n77 Market Street, Riverton');
    expect(choices()).toEqual([]);
  });

  test('have both readings of 7:30', async () => {
    const { app } = await pasted(
      'Tomorrow at 7:30.\n77 Market Street, Riverton',
    );
    expect(choices().sort()).toEqual(['07:30 tomorrow', '19:30 tomorrow']);
    await app.press('19:30 tomorrow', 'radio');
    await app.press('Use');
    await app.press('Save');
    expect(app.seen.trip.deadline).toBe(Date.parse('2027-02-11T19:30+01:00'));
  });

  test('have a later date within 7 days, which is never filled in', async () => {
    const { app } = await pasted(
      '15 February 2027 at 10:30 AM.\n77 Market Street, Riverton',
    );
    expectText('Choose a time');
    await app.press('10:30 Monday', 'radio');
    await app.press('Use');
    await app.press('Save');
    expect(app.seen.trip.deadline).toBe(Date.parse('2027-02-15T10:30+01:00'));
  });

  test('have each address', async () => {
    const { app } = await pasted(
      'Meet at 5 Station Road or 77 Market Street, today at 7:30 PM.',
    );
    expectNoText('No address found');
    await app.press('77 Market Street', 'radio');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      '77 Market Street',
    );
    await app.press('Use');
    expectText('Lantern Restaurant');
  });
});

test('opening "Choose a time" commits nothing, on the sheet or the form', async () => {
  const { app } = await pasted('77 Market Street, Riverton');
  await app.press('Arrive by, Choose a time');
  await app.press('Use');
  await app.press('Arrive by, Choose a time');
  await app.press('Save');
  expectText('Choose when you must arrive');
  await app.press('Set 09:30 today');
  await app.press('Save');
  expect(app.seen.trip.deadline).toBe(app.instantAt(30));
});

test('a date in the middle of a long text is not cut out', async () => {
  const prose = 'We look forward to welcoming you. '.repeat(20);
  await pasted(
    `${prose}It is on 24 March 2027 at 10:30. ${prose}\n77 Market Street, Riverton`,
  );
  expectText(/….*It is on 24 March 2027 at 10:30\..*…/);
});

test('a very long text is shown a page at a time', async () => {
  const { app } = await pasted(
    `${'Item 4, one of each.\n'.repeat(250)}Ships 24 March 2027`,
  );
  expectNoText(/24 March 2027/);
  await app.press('Show more');
  expectText(/24 March 2027/);
  expectNoText('Show more');
});

test('an address that fits several places gives a list', async () => {
  const { app } = await pasted('Today at 7:30 PM.\n77 Market Street, Riverton');
  await app.type('Address', 'Terminal');
  await app.press('Use');
  expect(listedPlaces().sort()).toEqual([
    'Riverton Airport',
    'Riverton Ferry Terminal',
  ]);
  await app.press('Save');
  expectText('Choose a place from the list');
});
