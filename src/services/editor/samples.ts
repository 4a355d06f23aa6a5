/** Drawn by `npm run generate:artwork`, each with its headline inside the centered selection. */
export const SAMPLE_ASSETS = {
  script: require('../../../assets/samples/script.jpg') as number,
  stencil: require('../../../assets/samples/stencil.jpg') as number,
  sansSerif: require('../../../assets/samples/sans-serif.jpg') as number,
};

export type SampleName = keyof typeof SAMPLE_ASSETS;

export const SAMPLE_NAMES = Object.keys(SAMPLE_ASSETS) as SampleName[];
