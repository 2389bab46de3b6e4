import { repeatShape } from '../svg';

export interface Palette {
  wall: string;
  floor: string;
  main: string;
  accent: string;
  sky: string;
}

export const palettes = {
  river: { wall: '#F1E7D8', floor: '#C99C6B', main: '#2F6F93', accent: '#F5B82E', sky: '#BFE3F5' },
  clay: { wall: '#DCE8DF', floor: '#C99C6B', main: '#BB5F39', accent: '#F5B82E', sky: '#BFE3F5' },
  olive: { wall: '#F6EEDC', floor: '#A9784C', main: '#5F7F4C', accent: '#E0875A', sky: '#FBE3B8' },
  plum: { wall: '#EFE3E6', floor: '#D8B98F', main: '#7A4A6B', accent: '#F2C14E', sky: '#CFE0F7' },
  ochre: { wall: '#DDE7EE', floor: '#B88A5E', main: '#D39A2B', accent: '#0B5C8A', sky: '#C9EAF0' },
  slate: { wall: '#F3DFCB', floor: '#8F6747', main: '#41596B', accent: '#D9714B', sky: '#FAD9C1' },
  teal: { wall: '#FAF3E6', floor: '#D9BF9A', main: '#1F7F77', accent: '#EE9B7A', sky: '#B5DEF2' },
} satisfies Record<string, Palette>;

export const colors = {
  white: '#FFFFFF',
  cream: '#FFF8EC',
  wood: '#5D4430',
  leaf: '#3F8564',
  grass: '#8DBB78',
  sea: '#5AA6CC',
  sand: '#F0D9A8',
  sun: '#FBD774',
  brick: '#C96B3F',
  iron: '#27404F',
  glass: '#A9D3E8',
  pavement: '#CFC8B8',
};

export function drawRect(
  [x, y, width, height]: [number, number, number, number],
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function strokePath(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawRailing(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
): string {
  const barCount = Math.round(width / 12);
  const bars = repeatShape(
    barCount + 1,
    (index) => `M${x + (index * width) / barCount} ${y}v${height}`,
  );
  return strokePath(`M${x} ${y}h${width}${bars}`, color, 2);
}

export function drawPlant(x: number, y: number): string {
  const leaves =
    'c-26-18-24-48-20-58 16 14 20 36 20 58c2-30 6-58 16-72 10 24-2 54-16 72c12-14 26-28 38-30-4 18-22 28-38 30';
  return (
    fillPath(`M${x} ${y}${leaves}`, colors.leaf) +
    fillPath(`M${x - 14} ${y - 2}h28l-4 30h-20z`, colors.brick)
  );
}

export function drawTree(x: number, groundY: number): string {
  return [
    drawRect([x - 4, groundY - 70, 8, 70], colors.wood),
    drawCircle(x - 18, groundY - 78, 24, colors.leaf),
    drawCircle(x + 18, groundY - 80, 26, colors.leaf),
    drawCircle(x, groundY - 104, 28, '#529A73'),
  ].join('');
}

export function drawPine(x: number, groundY: number): string {
  return (
    drawRect([x - 3, groundY - 24, 6, 24], colors.wood) +
    fillPath(`M${x} ${groundY - 122}l20 38h-10l18 32h-12l18 32h-68l18-32h-12l18-32h-10z`, '#2F6B52')
  );
}
