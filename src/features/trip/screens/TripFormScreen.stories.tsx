import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  AIRPORT,
  doNothing,
  inMinutes,
  LIVE_DRIVE,
  LONG_NAMED_PLACE,
  minutesInput,
  NOW,
  PLACES,
  REGIONAL,
  TWELVE_HOUR,
} from '../../../../.storybook/samples';
import { parseConfirmation } from '../../../core/paste';
import type { PlaceChoice } from '../../../core/recentPlaces';
import { DiscardSheet, ReplaceTripSheet } from '../components/ConfirmSheets';
import { PasteReviewSheet } from '../components/PasteReviewSheet';
import type { PlaceInputState } from '../components/PlaceField';
import { driveFailureText } from '../failureTexts';
import { PASTE_ERRORS } from '../hooks/usePaste';
import { type TripFormFields, TripFormView } from './TripFormScreen.view';

const placeInput = (changes: Partial<PlaceInputState>): PlaceInputState => ({
  text: '',
  place: null,
  choices: [],
  search: null,
  onChangeText: doNothing,
  onChoose: doNothing,
  onRetry: doNothing,
  ...changes,
});

const listed = (source: PlaceChoice['source'], places = PLACES.slice(2, 5)) =>
  places.map(place => ({ place, source }));
const here = { label: 'Back to this spot', onPress: doNothing };
const alarm = {
  isOn: false,
  isRefused: false,
  onChange: doNothing,
  onOpenSystemSettings: doNothing,
};

const fields = (changes: Partial<TripFormFields>): TripFormFields => ({
  destination: placeInput({ place: AIRPORT }),
  deadline: { value: inMinutes(80), onChange: doNothing },
  buffer: minutesInput('0'),
  warning: minutesInput('15'),
  alarm,
  ...changes,
});

const leavingIn = (minutes: number) =>
  ({
    kind: 'ready',
    drive: LIVE_DRIVE,
    leaveAt: inMinutes(minutes),
    readyAt: inMinutes(minutes - 15),
    status: 'current',
    suggestedBufferMin: 5,
    alarmAdvice: null,
  }) as const;

const saving = { isBusy: false, failedAttempts: 0, onSave: doNothing };
const paste = { isBusy: false, onPaste: doNothing };

const meta = {
  title: 'Trip form',
  component: TripFormView,
  args: {
    isEditing: false,
    fields: fields({}),
    preview: leavingIn(52),
    regional: REGIONAL,
    saving,
    paste,
    onRequestLocation: doNothing,
    onBack: doNothing,
  },
} satisfies Meta<typeof TripFormView>;

export default meta;
type ViewStory = StoryObj<typeof meta>;

const searching = (destination: Partial<PlaceInputState>): ViewStory => ({
  args: {
    fields: fields({ destination: placeInput(destination) }),
    preview: { kind: 'waiting', for: 'destination' },
  },
});

const reviewing = (text: string): ViewStory => ({
  args: {
    children: (
      <PasteReviewSheet
        pasted={parseConfirmation(text, { ...REGIONAL, now: NOW })}
        regional={REGIONAL}
        onUse={doNothing}
        onClose={doNothing}
      />
    ),
  },
});

export const Blank = searching({ here });
export const WithRecentPlaces = searching({ here, choices: listed('recent') });
export const ChangingThePlace = searching({
  here,
  choices: [...listed('kept', [AIRPORT]), ...listed('recent')],
});
export const Searching = searching({
  text: 'river',
  search: { kind: 'searching' },
});
export const PlacesFound = searching({
  text: 'river',
  choices: listed('found', PLACES.slice(-3)),
  search: { kind: 'found', places: PLACES.slice(-3) },
});
export const NothingFound = searching({
  text: 'zzz',
  search: { kind: 'found', places: [] },
});
export const SearchOffline = searching({
  text: 'river',
  error: 'Choose a place from the list',
  choices: listed('recent'),
  search: { kind: 'failed', failure: 'offline' },
});
export const WithPreview: ViewStory = {};
export const EditingTomorrow: ViewStory = {
  args: {
    isEditing: true,
    regional: TWELVE_HOUR,
    fields: fields({
      destination: placeInput({ place: LONG_NAMED_PLACE }),
      deadline: { value: inMinutes(800), onChange: doNothing },
    }),
    preview: leavingIn(772),
  },
};
export const OldTraffic: ViewStory = {
  args: { preview: { ...leavingIn(52), status: 'old' } },
};
export const AtNight: ViewStory = {
  args: {
    fields: fields({
      deadline: { value: inMinutes(800), onChange: doNothing },
    }),
    preview: { ...leavingIn(772), alarmAdvice: 'notChosen' },
  },
};
export const AtNightWithoutAlarms: ViewStory = {
  args: {
    fields: fields({
      deadline: { value: inMinutes(800), onChange: doNothing },
      alarm: undefined,
    }),
    preview: { ...leavingIn(772), alarmAdvice: 'notPossible' },
  },
};
export const AlarmRefused: ViewStory = {
  args: {
    fields: fields({ alarm: { ...alarm, isOn: true, isRefused: true } }),
  },
};
export const AlreadyLate: ViewStory = {
  args: {
    fields: fields({ deadline: { value: inMinutes(20), onChange: doNothing } }),
    preview: leavingIn(-8),
  },
};
export const BeforeLocationIsAsked: ViewStory = {
  args: { preview: { kind: 'waiting', for: 'permission' } },
};
export const PreviewOffline: ViewStory = {
  args: {
    fields: fields({ manualDrive: minutesInput('') }),
    preview: { kind: 'failed', failure: 'offline' },
  },
};
export const EveryError: ViewStory = {
  args: {
    fields: {
      destination: placeInput({ error: 'Choose a destination' }),
      deadline: { value: inMinutes(-10), error: 'past', onChange: doNothing },
      buffer: minutesInput('121', true),
      warning: minutesInput('0', true),
    },
    preview: { kind: 'waiting', for: 'destination' },
  },
};
export const ManualMinutes: ViewStory = {
  args: {
    fields: fields({
      manualDrive: { ...minutesInput(''), error: driveFailureText('offline') },
    }),
    preview: { kind: 'failed', failure: 'offline' },
  },
};
export const PickingAnOrigin: ViewStory = {
  args: {
    fields: fields({ origin: placeInput({}) }),
    preview: { kind: 'waiting', for: 'origin' },
  },
};
export const SaveInProgress: ViewStory = {
  args: { saving: { ...saving, isBusy: true } },
};
export const ConfirmReplace: ViewStory = {
  args: {
    children: (
      <ReplaceTripSheet
        runningName={LONG_NAMED_PLACE.name}
        onConfirm={doNothing}
        onCancel={doNothing}
      />
    ),
  },
};
export const ConfirmDiscard: ViewStory = {
  args: {
    children: <DiscardSheet onConfirm={doNothing} onCancel={doNothing} />,
  },
};
export const ClipboardEmpty: ViewStory = {
  args: { paste: { ...paste, error: PASTE_ERRORS.empty } },
};
export const PasteFound = reviewing(
  'Your check-up is tomorrow at 10:30 AM.\n1420 Harbour Street, Riverton\nReply C to cancel.',
);
export const PasteWithChoices = reviewing(
  'Meet at 5 Station Road or 77 Market Street, tomorrow at 7:30.',
);
export const PasteWithoutAddress = reviewing('Thanks for your order.');
