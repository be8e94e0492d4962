import { screen } from '@testing-library/react-native';
import { expectNoText, expectText, shown } from '../support/screens';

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
