export const lightColors = {
  pageBackground: '#F5F1E8',
  cardBackground: '#FFFFFF',
  insetBackground: '#ECE7DA',
  highlightBackground: '#FCE7A6',
  border: '#E3DDCE',
  inputBorder: '#7F8A92',
  headerBackground: '#0A3A57',
  onHeader: '#FFFFFF',
  text: '#14212B',
  textMuted: '#55636E',
  primaryFill: '#0B5C8A',
  createFill: '#B8441A',
  onFill: '#FFFFFF',
  ratingIcon: '#B57A00',
  questionText: '#0B5C8A',
  questionTint: '#DDEEF8',
  guideText: '#7D4E00',
  guideTint: '#FDEFC8',
  listingText: '#0A6659',
  listingTint: '#D8F1EA',
  classifiedText: '#A03B12',
  classifiedTint: '#FDE5D6',
  eventText: '#5A39AE',
  eventTint: '#EBE5FB',
  providerText: '#992A59',
  providerTint: '#FBE3ED',
  newsText: '#3B5263',
  newsTint: '#E3EAEF',
  successText: '#17663A',
  successTint: '#DDF3E3',
  dangerText: '#A8231C',
  dangerTint: '#FCE4E1',
  inverseBackground: '#14212B',
  onInverse: '#FFFFFF',
  accent: '#F5B82E',
  onAccent: '#14212B',
  headerControl: 'rgba(255,255,255,0.16)',
  scrim: 'rgba(6,12,17,0.5)',
  photoOverlay: 'rgba(20,33,43,0.8)',
  photoBackdrop: '#060C11',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  pageBackground: '#0E171E',
  cardBackground: '#19252F',
  insetBackground: '#22313D',
  highlightBackground: '#594413',
  border: '#2A3A47',
  inputBorder: '#71828F',
  headerBackground: '#082A40',
  onHeader: '#FFFFFF',
  text: '#EEF3F6',
  textMuted: '#A3B2BD',
  primaryFill: '#1673A8',
  createFill: '#C04A1E',
  onFill: '#FFFFFF',
  ratingIcon: '#F5B82E',
  questionText: '#86C9F2',
  questionTint: '#123247',
  guideText: '#F6CB6B',
  guideTint: '#3A2E12',
  listingText: '#74D8C4',
  listingTint: '#11362F',
  classifiedText: '#FBAC85',
  classifiedTint: '#412416',
  eventText: '#C3B0F8',
  eventTint: '#2B2450',
  providerText: '#F5A3C6',
  providerTint: '#411E2E',
  newsText: '#B7C9D6',
  newsTint: '#263641',
  successText: '#86DBA4',
  successTint: '#153522',
  dangerText: '#FCA59D',
  dangerTint: '#451D1A',
  inverseBackground: '#DCE5EB',
  onInverse: '#14212B',
  accent: '#F5B82E',
  onAccent: '#14212B',
  headerControl: 'rgba(255,255,255,0.16)',
  scrim: 'rgba(6,12,17,0.5)',
  photoOverlay: 'rgba(20,33,43,0.8)',
  photoBackdrop: '#060C11',
};

/** A section or a status. Each has a `Text` color that is legible on its `Tint` color. */
export type Tone =
  | 'question'
  | 'guide'
  | 'listing'
  | 'classified'
  | 'event'
  | 'provider'
  | 'news'
  | 'success'
  | 'danger';
