import { AbrilFatface_400Regular } from '@expo-google-fonts/abril-fatface/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lobster_400Regular } from '@expo-google-fonts/lobster/400Regular';
import { OleoScript_400Regular } from '@expo-google-fonts/oleo-script/400Regular';
import { SairaStencilOne_400Regular } from '@expo-google-fonts/saira-stencil-one/400Regular';
import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import type { TypefaceName } from './fakeCatalog';

export type Typefaces = Partial<Record<TypefaceName, SkTypeface>>;

async function loadTypeface(asset: number): Promise<SkTypeface> {
  const typeface = await loadData(asset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error(`Cannot load the font asset ${asset}.`);
  return typeface;
}

export async function loadTypefaces(): Promise<Required<Typefaces>> {
  return {
    lobster: await loadTypeface(Lobster_400Regular),
    oleoScript: await loadTypeface(OleoScript_400Regular),
    sairaStencilOne: await loadTypeface(SairaStencilOne_400Regular),
    abrilFatface: await loadTypeface(AbrilFatface_400Regular),
    inter: await loadTypeface(Inter_600SemiBold),
  };
}
