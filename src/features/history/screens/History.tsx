import { useCommands, useMirror } from '../../../store';
import type { RouteProps } from '../../routes';
import { HistoryView } from './History.view';

export function History({ navigation }: RouteProps<'History'>) {
  return (
    <HistoryView
      trips={useMirror('history')}
      regional={useMirror('regional')}
      isWriteFailing={useMirror('isWriteFailing')}
      onRepeat={repeatsTripId =>
        navigation.navigate('TripForm', { repeatsTripId })
      }
      onDelete={useCommands().deleteHistoryEntry}
      onNewTrip={() => navigation.navigate('TripForm', {})}
      onBack={navigation.goBack}
    />
  );
}
