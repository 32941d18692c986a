import { geoPointSchema } from '@site-inspection/domain/fields';
import { openWebSocket } from '@site-inspection/mobile/src/native/web-socket';
import type { ConnectionType } from '@site-inspection/mobile/src/services/network';
import axios from 'axios';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createFakeDevice, type FakeDeviceState } from '../stand-ins/fake-device';
import { createSwitchableNetwork } from '../stand-ins/switchable-network';

export interface PreviewDeviceChanges extends Partial<Omit<FakeDeviceState, 'position'>> {
  connection?: ConnectionType;
  /** "lat, lng" or "lat, lng, accuracy in m". Any other text means no fix. */
  position?: string;
  /** A JPEG, or its URL, that the camera shows from now on. */
  cameraImage?: Blob | string;
}

declare global {
  interface Window {
    /** Set by the screenshot runner, which gives each phone its own server. */
    previewApiUrl?: string;
    /** Called by the control panel of phone.html and by the screenshot runner. */
    setPreviewDevice: (changes: PreviewDeviceChanges) => void;
  }
}

export const API_URL =
  window.previewApiUrl ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 3000}`;

export const device = createFakeDevice();
export const network = createSwitchableNetwork({ apiUrl: API_URL, http: axios.create(), openSocket: openWebSocket });
/** The camera shows the first image, and moves it to the end after each shot. */
export const cameraFeed = createStore<{ imageUrls: string[] }>(() => ({ imageUrls: [] }));

const demoDeviceSchema = z.object({ position: z.string(), photo_paths: z.array(z.string()) });

/** Puts the phone on the demo's site, with the demo's photos in front of its camera. */
export async function loadDemoDevice(): Promise<void> {
  const { position, photo_paths } = demoDeviceSchema.parse((await axios.get(`${API_URL}/dev/device`)).data);
  cameraFeed.setState({ imageUrls: photo_paths.map((path) => API_URL + path) });
  setPreviewDevice({ position });
  window.setPreviewDevice = setPreviewDevice;
  window.addEventListener('offline', () => network.setConnectionType('none'));
  window.addEventListener('online', () => network.setConnectionType('wifi'));
}

function setPreviewDevice({ connection, position, cameraImage, ...state }: PreviewDeviceChanges): void {
  device.setState(state);
  if (connection) network.setConnectionType(connection);
  if (cameraImage)
    cameraFeed.setState({
      imageUrls: [typeof cameraImage === 'string' ? cameraImage : URL.createObjectURL(cameraImage)],
    });
  if (position === undefined) return;
  const [lat, lng, accuracyM = 4] = position.split(',').map(Number);
  const point = geoPointSchema.safeParse([lat, lng]).data;
  device.setState({ position: point ? { lat: point[0], lng: point[1], accuracyM } : null });
}
