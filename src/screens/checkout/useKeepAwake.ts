import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppServices} from '../../hooks/useServices';

// A pushed screen gains focus before the one below it loses focus, so a flag would end up off.
let focusedScreenCount = 0;

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const {device} = useAppServices().dependencies;
  useFocusEffect(
    useCallback(() => {
      focusedScreenCount += 1;
      device.setKeepAwake(true);
      return () => {
        focusedScreenCount -= 1;
        device.setKeepAwake(focusedScreenCount > 0);
      };
    }, [device]),
  );
}
