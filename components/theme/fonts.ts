import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.condensed]: BarlowSemiCondensed_600SemiBold,
  [FONT_FAMILIES.bold]: AtkinsonHyperlegibleNext_700Bold,
  [FONT_FAMILIES.regular]: AtkinsonHyperlegibleNext_500Medium,
};
