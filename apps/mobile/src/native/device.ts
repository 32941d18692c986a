import type { PermissionResponse } from 'expo';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { getLocales } from 'expo-localization';
import type { DeviceLocale, HapticEffect, PermissionState } from '../services/device';

export function playHaptic(effect: HapticEffect): Promise<void> {
  switch (effect) {
    case 'selection':
      return selectionAsync();
    case 'impact':
      return impactAsync(ImpactFeedbackStyle.Medium);
    case 'success':
      return notificationAsync(NotificationFeedbackType.Success);
    case 'error':
      return notificationAsync(NotificationFeedbackType.Error);
  }
}

export function getDeviceLocale(): DeviceLocale {
  const [{ regionCode, measurementSystem }] = getLocales();
  return { regionCode, usesFeet: measurementSystem === 'us' };
}

export function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
