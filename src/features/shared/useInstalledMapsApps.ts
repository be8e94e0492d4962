import { useEffect, useState } from 'react';
import type { MapsApp } from '../../core/model';
import { useCommands, useRuntimeState } from '../../store';

export function useInstalledMapsApps(): MapsApp[] {
  const commands = useCommands();
  const isForeground = useRuntimeState('isForeground');
  const [apps, setApps] = useState<MapsApp[]>(['apple']);

  useEffect(() => {
    if (isForeground) void commands.installedMapsApps().then(setApps);
  }, [commands, isForeground]);
  return apps;
}
