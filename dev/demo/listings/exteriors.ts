import { repeatShape } from '../svg';
import {
  colors,
  drawCircle,
  drawPine,
  drawPlant,
  drawRailing,
  drawRect,
  drawTree,
  fillPath,
  type Palette,
  strokePath,
} from './shapes';

function drawSky({ sky }: Palette): string {
  return (
    drawRect([0, 0, 400, 260], sky) +
    drawCircle(338, 62, 20, colors.sun) +
    drawRect([24, 58, 64, 14], '#FFFFFFCC', 7) +
    drawRect([44, 48, 32, 16], '#FFFFFFCC', 8)
  );
}

function drawStreet(): string {
  return drawRect([0, 216, 400, 22], colors.pavement) + drawRect([0, 238, 400, 22], '#7D878E');
}

export function drawApartmentBuilding(palette: Palette): string[] {
  const { main, accent, wall } = palette;
  return [
    drawSky(palette),
    fillPath('M0 216V120h46V92h64v124zM290 216V104h58v34h52v78z', colors.iron, 0.18),
    drawRect([110, 14, 180, 202], colors.cream),
    drawRect([270, 14, 20, 202], wall),
    repeatShape(12, (index) =>
      drawRect([126 + (index % 3) * 46, 28 + Math.floor(index / 3) * 38, 36, 26], colors.glass),
    ),
    repeatShape(4, (index) => drawRect([118, 45 + index * 38, 144, 12], main, 2)),
    drawRect([170, 184, 40, 32], colors.iron),
    drawRect([160, 178, 60, 7], accent, 3),
    drawStreet(),
    drawTree(62, 226),
    drawTree(342, 226),
  ];
}

export function drawTownhouse(palette: Palette): string[] {
  const { main, accent, wall } = palette;
  return [
    drawSky(palette),
    drawRect([0, 104, 400, 112], wall),
    drawRect([70, 72, 250, 144], main),
    drawRailing(74, 52, 242, 16, colors.cream),
    drawRect([64, 66, 262, 10], colors.cream),
    repeatShape(3, (index) => {
      const arch = `M${94 + index * 78} 214v-96a23 23 0 0 1 46 0v96`;
      return (
        fillPath(arch, index === 1 ? colors.wood : colors.glass) +
        strokePath(`${arch}m-23 0v-92m-23 0h46`, colors.cream, 4)
      );
    }),
    repeatShape(2, (index) => drawRailing(88 + index * 156, 182, 58, 32, colors.iron)),
    drawCircle(234, 132, 6, accent),
    drawStreet(),
    drawTree(362, 228),
  ];
}

export function drawGardenHouse(palette: Palette): string[] {
  const { main, accent } = palette;
  return [
    drawSky(palette),
    drawRect([0, 186, 400, 74], colors.grass),
    drawPine(36, 198),
    drawPine(366, 204),
    drawRect([248, 68, 20, 44], colors.brick),
    drawRect([92, 124, 216, 80], colors.cream),
    fillPath('M74 128l52-50h148l52 50z', main),
    repeatShape(2, (index) => {
      const frame = `M${110 + index * 128} 144h52v36h-52z`;
      return fillPath(frame, colors.glass) + strokePath(`${frame}m26 0v36`, main, 3);
    }),
    drawRect([184, 146, 32, 58], accent, 3),
    fillPath('M184 204h32l26 56h-84z', colors.sand),
    repeatShape(4, (index) => drawCircle(102 + index * 18, 202, 12, colors.leaf)),
    drawRailing(0, 226, 150, 34, colors.white),
    drawRailing(250, 226, 150, 34, colors.white),
  ];
}

export function drawBalconyView(palette: Palette): string[] {
  const { main, accent, floor } = palette;
  return [
    drawSky(palette),
    repeatShape(7, (index) => {
      const height = 54 - index * 6 + (index % 2) * 14;
      return drawRect([index * 22, 128 - height, 20, height], index % 2 ? '#E8B493' : colors.cream);
    }),
    drawRect([0, 126, 400, 90], colors.sea),
    fillPath('M0 126h190q-130 14-190 56z', colors.sand),
    fillPath('M284 140v-30l18 30zM272 143h36l-6 7h-24z', colors.white),
    drawRect([0, 212, 400, 48], floor),
    drawRailing(0, 162, 400, 50, colors.white),
    strokePath('M70 238l62-34M76 172l58 66', colors.wood, 5),
    strokePath('M78 174q12 44 54 30', main, 11),
    strokePath('M166 200h52M192 200v38M178 238h28', colors.iron, 4),
    drawCircle(192, 189, 9, accent),
    drawPlant(346, 208),
  ];
}

export function drawPlot(palette: Palette): string[] {
  return [
    drawSky(palette),
    drawRect([0, 122, 400, 40], colors.sea),
    fillPath('M0 126q90-34 190 14t210 4v116H0z', '#B5CF8E'),
    fillPath('M0 180q140-30 400 0v80H0z', colors.grass),
    drawPine(40, 176),
    drawPine(92, 166),
    repeatShape(9, (index) => drawRect([8 + index * 48, 204, 6, 40], colors.wood, 2)),
    strokePath('M0 214h400M0 230h400', colors.cream, 1.5),
    drawRect([275, 170, 6, 34], colors.wood),
    drawRect([246, 142, 64, 36], palette.main, 4),
    strokePath('M258 154h40M258 166h26', colors.white, 4),
  ];
}

export function drawShop(palette: Palette): string[] {
  const { main, accent, wall } = palette;
  return [
    drawRect([0, 0, 400, 216], wall),
    drawRect([48, 44, 304, 172], colors.iron),
    drawRect([130, 54, 140, 22], accent, 4),
    drawRect([62, 112, 190, 86], colors.glass),
    drawRect([268, 112, 68, 104], colors.glass),
    fillPath('M110 198l50-86h26l-50 86zM150 198l50-86h10l-50 86z', colors.white, 0.4),
    strokePath('M278 158v22', colors.iron, 4),
    repeatShape(10, (index) =>
      fillPath(`M${40 + index * 32} 84h32v26a16 12 0 0 1-32 0z`, index % 2 ? colors.cream : main),
    ),
    drawStreet(),
    drawPlant(28, 198),
  ];
}
