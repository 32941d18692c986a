import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useServices } from '../../services/context';
import { useDevicePermission } from '../shell/use-device-permission';
import type { SensorReadings } from './capture-position';

const NO_READINGS: SensorReadings = { fix: null, heading: null };

export interface CaptureLocation {
  /** A store and not state, because the heading changes many times a second. */
  readings: StoreApi<SensorReadings>;
  isDenied: boolean;
}

/** Asks for the location permission once, and watches position and heading while `isActive`. */
export function useCaptureLocation(isActive: boolean): CaptureLocation {
  const { location, monitoring } = useServices();
  const { permission, requestPermission } = useDevicePermission(location);
  const [readings] = useState(() => createStore(() => NO_READINGS));
  const hasAsked = useRef(false);

  useEffect(() => {
    if (permission !== 'undetermined' || hasAsked.current) return;
    hasAsked.current = true;
    requestPermission().catch(monitoring.reportError);
  }, [permission, requestPermission, monitoring]);

  useEffect(() => {
    if (!isActive || permission !== 'granted') return;
    const subscriptions = [
      location.watchPosition((fix) => readings.setState({ fix })).catch(monitoring.reportError),
      location.watchHeading((heading) => readings.setState({ heading })).catch(monitoring.reportError),
    ];
    return () => {
      for (const subscription of subscriptions) void subscription.then((stopWatching) => stopWatching?.());
      // A fix expires by its own time, which a heading does not have.
      readings.setState({ heading: null });
    };
  }, [isActive, permission, location, monitoring, readings]);

  return { readings, isDenied: permission !== null && permission !== 'granted' };
}
