export const home = {
  appName: 'Typeloupe',
  headline: 'Name the font\nin any photo.',
  tagline: 'Signs, packaging, screenshots. One line of text is enough.',
  history: 'History',
  settings: 'Settings',
  recent: 'Recent',
  seeAll: 'See all',
  trySample: 'Try a sample',
  sample: { script: 'Script', stencil: 'Stencil', sansSerif: 'Sans serif' },
  sampleLabel: '{{name}} sample',
  takePhoto: 'Take photo',
  chooseFromGallery: 'Choose from gallery',
  cameraDenied: 'Camera access needed – enable in Settings',
  openSettings: 'Open Settings',
  unreadableImage: 'Couldn’t open that image. It may be damaged, or this phone may be full.',
  imageTooLarge:
    'That image has {{megapixelCount}} megapixels and the limit is {{limit}}. Crop it and try again.',
} as const;
