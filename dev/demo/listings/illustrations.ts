import { buildSvg } from '../svg';
import {
  drawApartmentBuilding,
  drawBalconyView,
  drawGardenHouse,
  drawPlot,
  drawShop,
  drawTownhouse,
} from './exteriors';
import { drawBedroom, drawDiningRoom, drawKitchen, drawLivingRoom, drawStudy } from './interiors';
import { palettes } from './shapes';

const scenes = {
  livingRoom: drawLivingRoom,
  bedroom: drawBedroom,
  kitchen: drawKitchen,
  diningRoom: drawDiningRoom,
  study: drawStudy,
  building: drawApartmentBuilding,
  townhouse: drawTownhouse,
  gardenHouse: drawGardenHouse,
  balcony: drawBalconyView,
  plot: drawPlot,
  shop: drawShop,
};

export interface IllustrationSet {
  scenes: (keyof typeof scenes)[];
  palette: keyof typeof palettes;
  isMirrored?: boolean;
}

/** Returns one SVG document per scene. */
export function drawIllustrations(set: IllustrationSet): string[] {
  const transform = set.isMirrored ? 'matrix(-1 0 0 1 400 0)' : 'scale(1)';
  return set.scenes.map((scene) =>
    buildSvg(`<g transform="${transform}">${scenes[scene](palettes[set.palette]).join('')}</g>`),
  );
}
