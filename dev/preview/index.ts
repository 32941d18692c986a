import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { API_URL, loadDemoDevice } from './device';
import { startFileWorker } from './files';
import { applyFontScale } from './large-text';

async function startPreview(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => `${API_URL}/dev/canvaskit.wasm` }),
    startFileWorker(),
    loadDemoDevice(),
  ]);
  const fontScale = Number(localStorage.getItem('font-scale'));
  if (fontScale > 1) applyFontScale(fontScale);
  // Skia's module reads CanvasKit when it is first imported.
  const { createPreviewApp } = await import('./create-preview-app');
  registerRootComponent(createPreviewApp());
}

void startPreview();
