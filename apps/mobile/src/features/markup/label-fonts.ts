import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/context';
import { FONT_ASSETS, FONT_FAMILIES } from '../../ui/fonts';

export const LABEL_FONT_FAMILY = FONT_FAMILIES[700];

let loadedFonts: SkTypefaceFontProvider | null = null;

/** Skia cannot use the fonts that expo-font registers, so it loads its own copy, once. */
export async function loadLabelFonts(): Promise<SkTypefaceFontProvider> {
  loadedFonts ??= await createFontProvider();
  return loadedFonts;
}

/** Returns null until the font is loaded. */
export function useLabelFonts(): SkTypefaceFontProvider | null {
  const { monitoring } = useServices();
  const [fonts, setFonts] = useState(loadedFonts);
  useEffect(() => void loadLabelFonts().then(setFonts, monitoring.reportError), [monitoring]);
  return fonts;
}

async function createFontProvider(): Promise<SkTypefaceFontProvider> {
  const asset = await Asset.fromModule(FONT_ASSETS[LABEL_FONT_FAMILY]).downloadAsync();
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(asset.localUri ?? asset.uri));
  if (!typeface) throw new Error(`Skia cannot decode font ${LABEL_FONT_FAMILY}`);
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(typeface, LABEL_FONT_FAMILY);
  return provider;
}
