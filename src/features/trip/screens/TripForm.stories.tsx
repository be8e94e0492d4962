import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  AIRPORT,
  ignore,
  inMinutes,
  LIVE_DRIVE,
  LONG_NAMED,
  minutesEntry,
  NOW,
  PLACES,
  REGIONAL,
  TWELVE_HOUR,
} from '../../../../.storybook/samples';
import { parseConfirmation } from '../../../core/paste';
import { DiscardQuestion, ReplaceQuestion } from '../components/FormQuestions';
import { PasteReview } from '../components/PasteReview';
import type { PlaceEntry } from '../components/PlaceField';
import { PASTE_PROBLEMS } from '../hooks/usePasting';
import { driveFailureText } from '../tripOutlook';
import { type TripEntries, TripFormView } from './TripForm.view';

const placeEntry = (changes: Partial<PlaceEntry>): PlaceEntry => ({
  text: '',
  place: null,
  search: null,
  onChangeText: ignore,
  onChoose: ignore,
  onRetry: ignore,
  ...changes,
});

const entries = (changes: Partial<TripEntries>): TripEntries => ({
  destination: placeEntry({ place: AIRPORT }),
  deadline: { value: inMinutes(80), onChange: ignore },
  buffer: minutesEntry('0'),
  warning: minutesEntry('15'),
  ...changes,
});

const leavingIn = (minutes: number) =>
  ({
    kind: 'ready',
    drive: LIVE_DRIVE,
    leaveAt: inMinutes(minutes),
    readyAt: inMinutes(minutes - 15),
    suggestedBufferMin: 3,
  }) as const;

const saving = { isBusy: false, refusals: 0, onSave: ignore };
const pasting = { isBusy: false, onPaste: ignore };

const meta = {
  title: 'Trip form',
  component: TripFormView,
  args: {
    isEditing: false,
    entries: entries({}),
    outlook: leavingIn(52),
    regional: REGIONAL,
    saving,
    pasting,
    onBack: ignore,
  },
} satisfies Meta<typeof TripFormView>;

export default meta;
type Scene = StoryObj<typeof meta>;

const searching = (destination: Partial<PlaceEntry>): Scene => ({
  args: {
    entries: entries({ destination: placeEntry(destination) }),
    outlook: { kind: 'waiting', for: 'destination' },
  },
});

const reviewing = (text: string): Scene => ({
  args: {
    children: (
      <PasteReview
        pasted={parseConfirmation(text, { ...REGIONAL, now: NOW })}
        regional={REGIONAL}
        onUse={ignore}
        onClose={ignore}
      />
    ),
  },
});

export const Blank = searching({});
export const Searching = searching({
  text: 'river',
  search: { kind: 'searching' },
});
export const PlacesFound = searching({
  text: 'river',
  search: { kind: 'found', places: PLACES.slice(-3) },
});
export const NothingFound = searching({
  text: 'zzz',
  search: { kind: 'found', places: [] },
});
export const SearchOffline = searching({
  text: 'river',
  search: { kind: 'failed', failure: 'offline' },
});
export const WithPreview: Scene = {};
export const EditingTomorrow: Scene = {
  args: {
    isEditing: true,
    regional: TWELVE_HOUR,
    entries: entries({
      destination: placeEntry({ place: LONG_NAMED }),
      deadline: { value: inMinutes(800), onChange: ignore },
    }),
    outlook: leavingIn(772),
  },
};
export const AlreadyLate: Scene = {
  args: {
    entries: entries({ deadline: { value: inMinutes(20), onChange: ignore } }),
    outlook: leavingIn(-8),
  },
};
export const BeforeLocationIsAsked: Scene = {
  args: { outlook: { kind: 'waiting', for: 'permission' } },
};
export const PreviewOffline: Scene = {
  args: { outlook: { kind: 'failed', failure: 'offline' } },
};
export const EveryError: Scene = {
  args: {
    entries: {
      destination: placeEntry({ error: 'Choose a destination' }),
      deadline: { value: inMinutes(-10), fault: 'past', onChange: ignore },
      buffer: minutesEntry('121', true),
      warning: minutesEntry('0', true),
    },
    outlook: { kind: 'waiting', for: 'destination' },
  },
};
export const ManualMinutes: Scene = {
  args: {
    entries: entries({ manualDrive: minutesEntry('') }),
    outlook: { kind: 'failed', failure: 'offline' },
    saving: { ...saving, problem: driveFailureText('offline') },
  },
};
export const PickingAnOrigin: Scene = {
  args: {
    entries: entries({ origin: placeEntry({}) }),
    outlook: { kind: 'waiting', for: 'origin' },
  },
};
export const SaveInProgress: Scene = {
  args: { saving: { ...saving, isBusy: true } },
};
export const AskingToReplace: Scene = {
  args: {
    children: (
      <ReplaceQuestion
        runningName={LONG_NAMED.name}
        onYes={ignore}
        onNo={ignore}
      />
    ),
  },
};
export const AskingToDiscard: Scene = {
  args: { children: <DiscardQuestion onYes={ignore} onNo={ignore} /> },
};
export const ClipboardEmpty: Scene = {
  args: { pasting: { ...pasting, problem: PASTE_PROBLEMS.empty } },
};
export const PasteFound = reviewing(
  'Your check-up is tomorrow at 10:30 AM.\n1420 Harbour Street, Riverton\nReply C to cancel.',
);
export const PasteWithoutAddress = reviewing('Thanks for your order.');
