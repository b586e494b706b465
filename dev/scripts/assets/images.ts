import { readFileSync } from 'node:fs';

import { colors } from '../../../src/constants/theme';

interface ImageAsset {
  fileName: string;
  widthPx: number;
  heightPx: number;
  html: string;
}

interface LogoColors {
  stroke: string;
  centre: string;
  gap: string;
}

const FULL_COLOR: LogoColors = { stroke: colors.selected, centre: colors.gold, gap: colors.raised };
/** Android tints these images and reads only their alpha channel. */
const SILHOUETTE: LogoColors = { stroke: 'white', centre: 'white', gap: 'transparent' };

/** The 3x3 "H", centred. A cell is 5 units wide and a gutter 1, so the logo spans 17 units. */
function createLogoImage(
  fileName: string,
  { sizePx, unitPx, background }: { sizePx: number; unitPx: number; background?: string },
  { stroke, centre, gap }: LogoColors,
): ImageAsset {
  const cells = [stroke, gap, stroke, stroke, centre, stroke, stroke, gap, stroke]
    .map((color) => `<div style="background:${color}"></div>`)
    .join('');
  const tracks = `repeat(3,${5 * unitPx}px)`;
  const html = `<body style="margin:0;height:100vh;background:${background ?? 'none'};
    display:grid;grid-template:${tracks}/${tracks};gap:${unitPx}px;place-content:center">${cells}`;
  return { fileName, widthPx: sizePx, heightPx: sizePx, html };
}

function createFontFace(weight: number, fontPath: string): string {
  const font = readFileSync(require.resolve(`@expo-google-fonts/jetbrains-mono/${fontPath}`));
  const source = `url(data:font/ttf;base64,${font.toString('base64')})`;
  return `@font-face{font-family:Mono;font-weight:${weight};src:${source}}`;
}

/** The picture in Android's widget picker. It has no words, because it is not localized. */
function createWidgetPreview(): ImageAsset {
  const html = `<style>
      ${createFontFace(400, '400Regular/JetBrainsMono_400Regular.ttf')}
      ${createFontFace(700, '700Bold/JetBrainsMono_700Bold.ttf')}
    </style>
    <body style="margin:0;font:700 34px Mono;color:${colors.strong}">
    <div style="box-sizing:border-box;height:100vh;padding:32px;background:${colors.screen};
      border:2px solid ${colors.raised};display:grid;align-content:space-between">
      <div style="font:400 22px Mono;letter-spacing:3px;color:${colors.secondary}">SHA-256</div>
      <div style="font-size:84px">12.4
        <span style="margin-left:-36px;font:400 30px Mono;color:${colors.secondary}">TH/s</span>
      </div>
      <div style="display:flex;justify-content:space-between">
        <span style="color:${colors.online}">6/6</span><span>64°C</span><span>1.15 USD</span>
      </div>
    </div>`;
  return { fileName: 'widget-preview.png', widthPx: 640, heightPx: 320, html };
}

export function listImageAssets(): ImageAsset[] {
  // Android masks adaptive icons to a circle of about 0.6 times their size.
  const maskedSize = { sizePx: 1024, unitPx: 22 };
  return [
    createLogoImage(
      'icon.png',
      { sizePx: 1024, unitPx: 36, background: colors.screen },
      FULL_COLOR,
    ),
    createLogoImage('adaptive-icon.png', maskedSize, FULL_COLOR),
    createLogoImage('monochrome-icon.png', maskedSize, SILHOUETTE),
    createLogoImage('splash.png', { sizePx: 1024, unitPx: 36 }, FULL_COLOR),
    createLogoImage('notification-icon.png', { sizePx: 96, unitPx: 4 }, SILHOUETTE),
    createWidgetPreview(),
  ];
}
