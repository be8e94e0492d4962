import { AppText, Screen, ScreenHeader, Surface } from '../../../components/ui';
import { appColors } from '../../../theme';

// Keep in step with docs/privacy.md.
const SECTIONS = {
  'No tracking': ['Leave Time has no account, server, analytics or ads.'],
  'Your location': [
    'It is followed only during a trip, and that stops when the trip ends.',
    'At other times it is read only for a search, a preview or a save.',
  ],
  'Sent to Apple Maps': [
    'To find a place: what you type or say, and the area around you.',
    'To time a drive: your position, the destination and when to arrive. A return trip also sends your position to name the spot.',
    'From a paste: only the address, or the one line that seems to name the place.',
  ],
  'Kept on this iPhone': [
    'The running trip and the position it was last timed from, until it ends.',
    'Your settings, and your last 100 trips without where you started. Delete all history removes those trips, and any copy of damaged data.',
    'None of this goes into backups. The clipboard is read only when you tap Paste confirmation, and its text is never stored.',
  ],
  'Outside the app': [
    "The destination's name shows in alerts and on the Lock Screen.",
    'Open in maps gives the destination to the app you choose. What you say to Siri is handled by iOS.',
  ],
};

export function PrivacyView({ onBack }: { onBack(): void }) {
  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={onBack} />}>
      {Object.entries(SECTIONS).map(([title, paragraphs]) => (
        <Surface key={title}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} color={appColors.textSecondary}>
              {paragraph}
            </AppText>
          ))}
        </Surface>
      ))}
    </Screen>
  );
}
