export const lightMapColors = {
  land: '#EDE8DC',
  road: '#FFFFFF',
  park: '#CBE2C2',
  water: '#AFD8EE',
  beach: '#F6E2B0',
  label: '#55636E',
};

export const darkMapColors: typeof lightMapColors = {
  land: '#1B2832',
  road: '#30424F',
  park: '#1C3A2E',
  water: '#0A2236',
  beach: '#3A3827',
  label: '#A3B2BD',
};
