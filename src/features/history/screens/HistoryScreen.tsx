import { useCommands, useRuntimeState } from '../../../store';
import type { RouteProps } from '../../routes';
import { HistoryView } from './HistoryScreen.view';

export function HistoryScreen({ navigation }: RouteProps<'History'>) {
  return (
    <HistoryView
      trips={useRuntimeState('history')}
      regional={useRuntimeState('regional')}
      isWriteFailing={useRuntimeState('isWriteFailing')}
      onRepeat={repeatsTripId =>
        navigation.navigate('TripForm', { repeatsTripId })
      }
      onDelete={useCommands().deleteHistoryEntry}
      onNewTrip={() => navigation.navigate('TripForm', {})}
      onBack={navigation.goBack}
    />
  );
}
