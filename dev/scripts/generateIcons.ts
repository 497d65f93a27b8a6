// Renders the native projects' images from the logo. It needs rsvg-convert.
// Run with `npx tsx dev/scripts/generateIcons.ts`.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {lightColors} from '../../assets/colors/palette';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tallygate/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

const LOGO = readFileSync('assets/svgs/logo.svg', 'utf8');
const WHITE_LOGO = LOGO.replaceAll(lightColors.accent, '#fff');
const SQUARE = `<rect width="100%" height="100%" fill="${lightColors.header}"/>`;
const CIRCLE = `<circle cx="50%" cy="50%" r="46%" fill="${lightColors.header}"/>`;

/** A square image with the logo at its centre. */
interface Artwork {
  sizePt: number;
  logoSizePt: number;
  logo?: string;
  background?: string;
}

/** Android masks the foreground and the launch logo to their inner two thirds. */
const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizePt: 48,
    logoSizePt: 36,
    background: CIRCLE,
  },
  {type: 'mipmap', name: 'ic_launcher_foreground', sizePt: 108, logoSizePt: 58},
  {
    type: 'drawable',
    name: 'ic_notification',
    sizePt: 24,
    logoSizePt: 24,
    logo: WHITE_LOGO,
  },
  {type: 'drawable', name: 'launch_logo', sizePt: 288, logoSizePt: 144},
];

function buildSvg({sizePt, logoSizePt, logo = LOGO, background = ''}: Artwork) {
  const marginPt = (sizePt - logoSizePt) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePt}" height="${sizePt}">
    ${background}
    <svg x="${marginPt}" y="${marginPt}" width="${logoSizePt}" height="${logoSizePt}">${logo}</svg>
  </svg>`;
}

function renderPng(path: string, artwork: Artwork, scale: number) {
  mkdirSync(dirname(path), {recursive: true});
  execFileSync('rsvg-convert', [`--zoom=${scale}`, `--output=${path}`], {
    input: buildSvg(artwork),
  });
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const {type, name, ...artwork} of ANDROID_IMAGES) {
    renderPng(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      artwork,
      scale,
    );
  }
}

for (const scale of IOS_SCALES) {
  renderPng(
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    {sizePt: 144, logoSizePt: 144},
    scale,
  );
}

renderPng(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  {sizePt: 1_024, logoSizePt: 800, background: SQUARE},
  1,
);
