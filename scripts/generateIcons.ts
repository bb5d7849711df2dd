import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SOURCE_PATH = 'assets/icon.svg';
const IOS_ASSETS_DIRECTORY = 'ios/Inferometer/Images.xcassets';
const ANDROID_RESOURCES_DIRECTORY = 'android/app/src/main/res';

const BACKGROUND_COLOR = '#000000';
const TRANSPARENT = '#00000000';

const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_ICON_SIZE_PT = 120;
const LAUNCH_ICON_SCALES = [2, 3];
const PLAY_STORE_ICON_SIZE_PX = 512;

/** An adaptive icon's layer is 108 dp wide; launchers show the central 72 dp. */
const ADAPTIVE_VISIBLE_SIZE_DP = 72;
const ADAPTIVE_INSET_DP = 18;
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

function renderGauge(sizePx: number): Sharp {
  return sharp(SOURCE_PATH).resize(sizePx, sizePx);
}

function renderOpaqueIcon(sizePx: number): Sharp {
  return renderGauge(sizePx).flatten({ background: BACKGROUND_COLOR });
}

function renderRoundedIcon(sizePx: number): Sharp {
  const tile = `<svg width="${sizePx}" height="${sizePx}"><rect width="100%" height="100%" rx="22%" fill="${BACKGROUND_COLOR}"/></svg>`;
  return renderGauge(sizePx).composite([
    { input: Buffer.from(tile), blend: 'dest-over' },
  ]);
}

function renderAdaptiveLayer(density: number): Sharp {
  const insetPx = ADAPTIVE_INSET_DP * density;
  return renderGauge(ADAPTIVE_VISIBLE_SIZE_DP * density).extend({
    top: insetPx,
    right: insetPx,
    bottom: insetPx,
    left: insetPx,
    background: TRANSPARENT,
  });
}

async function writePng(outputPath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(outputPath);
}

async function generateIcons(): Promise<void> {
  const iconSet = `${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset`;
  // The App Store rejects a default icon that has an alpha channel.
  await writePng(`${iconSet}/default.png`, renderOpaqueIcon(IOS_ICON_SIZE_PX));
  await writePng(`${iconSet}/dark.png`, renderGauge(IOS_ICON_SIZE_PX));
  await writePng(
    `${iconSet}/tinted.png`,
    renderOpaqueIcon(IOS_ICON_SIZE_PX).grayscale().normalize({ upper: 100 }),
  );

  for (const scale of LAUNCH_ICON_SCALES) {
    await writePng(
      `${IOS_ASSETS_DIRECTORY}/LaunchIcon.imageset/icon@${scale}x.png`,
      renderRoundedIcon(LAUNCH_ICON_SIZE_PT * scale),
    );
  }

  for (const [qualifier, density] of Object.entries(ANDROID_DENSITIES)) {
    await writePng(
      `${ANDROID_RESOURCES_DIRECTORY}/mipmap-${qualifier}/ic_launcher_foreground.png`,
      renderAdaptiveLayer(density),
    );
  }
  await writePng(
    'assets/play-store-icon.png',
    renderOpaqueIcon(PLAY_STORE_ICON_SIZE_PX).ensureAlpha(),
  );
}

generateIcons();
