import { repeatShape } from '../svg';
import {
  colors,
  drawCircle,
  drawPlant,
  drawRailing,
  drawRect,
  fillPath,
  type Palette,
  strokePath,
} from './shapes';

function drawEmptyRoom({ wall, floor }: Palette): string {
  return (
    drawRect([0, 0, 400, 200], wall) +
    drawRect([0, 200, 400, 60], floor) +
    fillPath('M0 214h400v1H0zM0 230h400v1H0zM0 246h400v1H0z', colors.wood, 0.16)
  );
}

function drawCityWindow(x: number, { sky }: Palette): string {
  return (
    drawRect([x, 46, 96, 100], sky) +
    fillPath(`M${x} 146v-38h20v-20h22v32h16v-44h22v26h16v44z`, colors.iron, 0.25) +
    strokePath(`M${x} 46h96v100h-96zM${x + 48} 46v100`, colors.white, 6)
  );
}

function drawPendantLamp(x: number, fill: string): string {
  return (
    strokePath(`M${x} 0v52`, colors.iron, 2) + fillPath(`M${x - 20} 72a20 20 0 0 1 40 0z`, fill)
  );
}

export function drawLivingRoom(palette: Palette): string[] {
  const { main, accent, sky } = palette;
  return [
    drawEmptyRoom(palette),
    drawRect([226, 34, 148, 166], sky),
    drawCircle(336, 92, 18, colors.sun),
    drawRect([226, 122, 148, 78], colors.sea),
    drawRailing(226, 158, 148, 42, colors.white),
    strokePath('M226 34h148v166H226zM300 34v166', colors.white, 7),
    fillPath('M226 204h148l-40 56H150z', colors.white, 0.18),
    drawRect([70, 62, 44, 56], colors.white),
    drawCircle(92, 90, 13, colors.brick),
    drawRect([124, 76, 42, 42], colors.white),
    fillPath('M130 112l15-28 15 28z', main),
    fillPath('M20 230a110 16 0 1 0 0-.1z', '#F3E9D6'),
    drawRect([42, 140, 150, 50], main, 14),
    drawRect([34, 170, 166, 40], main, 13),
    drawRect([52, 178, 130, 16], '#FFFFFF33', 7),
    drawRect([56, 152, 32, 28], accent, 7),
    drawRect([146, 153, 30, 27], colors.cream, 7),
    strokePath('M52 211l-3 11M182 211l3 11', colors.wood, 5),
    drawPlant(218, 188),
  ];
}

export function drawBedroom(palette: Palette): string[] {
  const { main, accent } = palette;
  return [
    drawEmptyRoom(palette),
    drawCityWindow(284, palette),
    drawRect([270, 38, 22, 124], accent, 4),
    drawRect([112, 54, 92, 44], colors.white),
    fillPath('M118 92l24-28 16 16 14-10 26 22z', main),
    drawRect([78, 112, 160, 70], colors.wood, 10),
    fillPath('M80 160h156l20 44H60z', colors.cream),
    drawRect([92, 138, 60, 28], colors.white, 10),
    drawRect([164, 138, 60, 28], colors.white, 10),
    fillPath('M72 176h172l14 28v22H58v-22z', main),
    fillPath('M64 192h188l6 12H58z', accent),
    drawRect([18, 168, 44, 44], colors.cream, 4),
    drawCircle(40, 184, 3, colors.wood),
    strokePath('M40 167v-22', colors.iron, 3),
    fillPath('M24 146l6-24h20l6 24z', colors.sun),
    drawPlant(346, 200),
  ];
}

export function drawKitchen(palette: Palette): string[] {
  const { main, accent } = palette;
  return [
    drawEmptyRoom(palette),
    drawCityWindow(196, palette),
    repeatShape(3, (index) => drawRect([22 + index * 52, 44, 49, 54], main, 4)),
    drawRect([22, 102, 153, 50], colors.white),
    strokePath('M22 118h153M22 135h153M60 102v50M98 102v50M136 102v50', palette.wall, 2),
    repeatShape(5, (index) => drawRect([22 + index * 56, 160, 53, 56], main, 3)),
    repeatShape(5, (index) => strokePath(`M${40 + index * 56} 170h17`, colors.cream, 3)),
    drawRect([83, 178, 43, 30], colors.iron, 4),
    drawRect([16, 152, 288, 8], colors.wood, 3),
    drawRect([86, 134, 36, 18], accent, 5),
    strokePath('M80 138h48M104 134v-4', colors.iron, 3),
    drawCircle(152, 143, 9, colors.wood),
    strokePath('M153 136l6-14M250 152v-20q0-10-14-6', '#8496A1', 3),
    drawRect([314, 66, 68, 152], colors.white, 8),
    strokePath('M316 118h64M324 92v16M324 128v26', '#B9C4CB', 3),
    drawRect([80, 228, 160, 14], accent, 7),
  ];
}

export function drawDiningRoom(palette: Palette): string[] {
  const { main, accent, sky } = palette;
  return [
    drawEmptyRoom(palette),
    repeatShape(2, (index) => {
      const arch = `M${34 + index * 256} 198V78a38 38 0 0 1 76 0v120z`;
      const frame = `${arch}m38 0V40m-38 42h76`;
      return (
        fillPath(arch, sky) +
        drawRailing(34 + index * 256, 156, 76, 42, colors.iron) +
        strokePath(frame, colors.white, 6)
      );
    }),
    drawPendantLamp(200, accent),
    fillPath('M84 240l26-28h180l26 28z', colors.cream),
    repeatShape(2, (index) => drawRect([152 + index * 56, 132, 40, 44], main, 10)),
    strokePath('M144 172l-8 54M256 172l8 54', colors.wood, 6),
    drawRect([126, 164, 148, 10], colors.wood, 5),
    strokePath('M102 146l6 46h28M110 192l-6 34M298 146l-6 46h-28M290 192l6 34', main, 8),
    drawCircle(193, 148, 7, colors.brick),
    drawCircle(206, 147, 7, colors.sun),
    fillPath('M180 150h40q-4 14-20 14t-20-14', colors.white),
  ];
}

export function drawStudy(palette: Palette): string[] {
  const { main, accent } = palette;
  return [
    drawEmptyRoom(palette),
    drawCityWindow(52, palette),
    drawRect([42, 178, 158, 28], colors.white, 8),
    drawRect([48, 163, 40, 17], accent, 8),
    drawRect([92, 172, 110, 34], main, 10),
    strokePath('M40 156v68M40 208h164M204 186v38', colors.wood, 7),
    repeatShape(6, (index) =>
      drawRect(
        [250 + index * 12, 62 + (index % 3) * 5, 10, 30 - (index % 3) * 5],
        index % 2 ? accent : main,
      ),
    ),
    drawRect([238, 92, 126, 6], colors.wood, 3),
    drawRect([268, 120, 56, 36], colors.iron, 4),
    drawRect([272, 124, 48, 28], colors.glass),
    strokePath('M228 160h150M238 160v60M368 160v60', colors.wood, 7),
    drawRect([278, 166, 44, 34], accent, 10),
    strokePath('M300 202v20M282 228l18-6 18 6', colors.iron, 4),
  ];
}
