import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useServices } from '../../services/context';
import { useDevicePermission } from '../shell/use-device-permission';
import type { SensorReadings } from './capture-position';

const NO_READINGS: SensorReadings = { fix: null, heading: null };

export interface CaptureLocation {
  /** A store and not state, because the heading changes many times a second. */
  readings: StoreApi<SensorReadings>;
  isDenied: boolean;
  /** Viewfinder renders this. */
  headingSensor: ReactNode;
}

/** Asks for the location permission once, and watches position and heading while `isActive`. */
export function useCaptureLocation(isActive: boolean): CaptureLocation {
  const { location, monitoring } = useServices();
  const { permission, requestPermission } = useDevicePermission(location);
  const [readings] = useState(() => createStore(() => NO_READINGS));
  const setHeading = useCallback((heading: number) => readings.setState({ heading }), [readings]);
  const hasRequestedPermission = useRef(false);
  const isWatching = isActive && permission === 'granted';

  useEffect(() => {
    if (permission !== 'undetermined' || hasRequestedPermission.current) return;
    hasRequestedPermission.current = true;
    requestPermission().catch(monitoring.reportError);
  }, [permission, requestPermission, monitoring]);

  useEffect(() => {
    if (!isWatching) return;
    const subscription = location.watchPosition((fix) => readings.setState({ fix })).catch(monitoring.reportError);
    return () => {
      void subscription.then((stopWatching) => stopWatching?.());
      // A fix expires by its own time, which a heading does not have.
      readings.setState({ heading: null });
    };
  }, [isWatching, location, monitoring, readings]);

  return {
    readings,
    isDenied: permission !== null && permission !== 'granted',
    headingSensor: isWatching && <location.HeadingSensor onChange={setHeading} onError={monitoring.reportError} />,
  };
}
