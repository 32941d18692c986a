import type { Clock } from '@site-inspection/domain/clock';
import type { DevicePermission, PermissionState } from '@site-inspection/mobile/src/services/device';
import type { HeadingSensorProps, LocationService, PositionFix } from '@site-inspection/mobile/src/services/location';
import { useEffect } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

const FIX_INTERVAL_MS = 5000;

export interface FakeDeviceState {
  cameraPermission: PermissionState;
  locationPermission: PermissionState;
  /** What the user answers to a permission prompt. */
  promptAnswer: PermissionState;
  /** How the next purchase ends. */
  purchaseOutcome: 'active' | 'pending' | 'cancelled' | 'purchases_unavailable';
  /** Null means no fix. */
  position: Omit<PositionFix, 'time'> | null;
  heading: number;
  freeByteCount: number;
}

/** The state of the hardware behind the stand-ins. Tests and the preview's control panel set it. */
export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    cameraPermission: 'granted',
    locationPermission: 'granted',
    promptAnswer: 'granted',
    purchaseOutcome: 'active',
    position: { lat: 33.756, lng: -118.213, accuracyM: 4 },
    heading: 42,
    freeByteCount: 32e9,
  }));
}

export function createFakePermission(
  device: FakeDevice,
  key: 'cameraPermission' | 'locationPermission',
): DevicePermission {
  return {
    getPermission: () => Promise.resolve(device.getState()[key]),
    requestPermission() {
      if (device.getState()[key] === 'undetermined') device.setState({ [key]: device.getState().promptAnswer });
      return Promise.resolve(device.getState()[key]);
    },
  };
}

/** Every address except "nowhere" is found at the device's position. */
export function createFakeLocationService(device: FakeDevice, clock: Clock): LocationService {
  function HeadingSensor({ onChange }: HeadingSensorProps): null {
    const heading = useStore(device, (state) => state.heading);
    useEffect(() => onChange(heading), [onChange, heading]);
    return null;
  }

  return {
    ...createFakePermission(device, 'locationPermission'),
    watchPosition(listener) {
      function sendFix(): void {
        const { position } = device.getState();
        if (position) listener({ ...position, time: clock.getTime() });
      }
      sendFix();
      const timer = setInterval(sendFix, FIX_INTERVAL_MS);
      const unsubscribe = device.subscribe(sendFix);
      return Promise.resolve(() => {
        clearInterval(timer);
        unsubscribe();
      });
    },
    HeadingSensor,
    findAddress(address) {
      const { position } = device.getState();
      return Promise.resolve(position && address !== 'nowhere' ? { lat: position.lat, lng: position.lng } : null);
    },
  };
}
