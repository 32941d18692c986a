import { AppError } from '@site-inspection/domain/errors';
import {
  Accuracy,
  geocodeAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import type { LocationService } from '../services/location';
import { convertPermission } from './device';
import { HeadingSensor } from './heading-sensor';

// A distance filter would stop the updates of someone who stands still, and their fix would become too old.
const WATCH_OPTIONS = { accuracy: Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };

export const nativeLocationService: LocationService = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),

  async watchPosition(listener) {
    // By default Android also asks when only network location is off, and a refusal then disables GPS as well.
    const options = { ...WATCH_OPTIONS, mayShowUserSettingsDialog: !(await hasServicesEnabledAsync()) };
    const subscription = await watchPositionAsync(options, ({ coords, timestamp }) => {
      // iOS marks an invalid position with a negative accuracy.
      if ((coords.accuracy ?? 0) < 0) return;
      // Android sends only current fixes, but with the satellites' time, from which the phone's clock can differ.
      const time = Platform.OS === 'android' ? Date.now() : Math.round(timestamp);
      listener({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, time });
    });
    return () => subscription.remove();
  },

  HeadingSensor,

  async findAddress(address) {
    if (Platform.OS === 'android' && !(await requestForegroundPermissionsAsync()).granted) {
      throw new AppError('permission_denied', 'geocodeAsync needs the location permission on Android');
    }
    const [match] = await geocodeAsync(address).catch((error: unknown) => {
      throw new AppError('service_unavailable', 'geocodeAsync failed', { cause: error });
    });
    return match ? { lat: match.latitude, lng: match.longitude } : null;
  },
};
