import path from 'node:path';

import sharp from 'sharp';

import { STANDARD_PALETTE } from '@/theme/palette';

import { PROJECT_ROOT, writeAsset } from './asset-files';

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, markFraction: 0.94, isOpaque: true },
  // Android masks an adaptive icon to its central two thirds.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markFraction: 0.6, isOpaque: false },
  { fileName: 'splash.png', sizePx: 512, markFraction: 0.66, isOpaque: false },
  { fileName: 'favicon.png', sizePx: 64, markFraction: 1, isOpaque: true },
];

const NOTIFICATION_ICON_SIZE_PX = 96;

const generateIcons = async (): Promise<void> => {
  for (const { fileName, sizePx, markFraction, isOpaque } of ICONS) {
    const mark = await sharp(path.join(PROJECT_ROOT, 'assets/images/mark.svg'))
      .resize(Math.round(sizePx * markFraction))
      .toBuffer();
    const background = isOpaque ? STANDARD_PALETTE.screen : 'transparent';
    const icon = sharp({ create: { width: sizePx, height: sizePx, channels: 4, background } }).composite([
      { input: mark },
    ]);
    writeAsset(`assets/images/${fileName}`, await (isOpaque ? icon.removeAlpha() : icon).png().toBuffer());
  }
  // Android draws only the alpha channel of a notification icon.
  const silhouette = sharp(path.join(PROJECT_ROOT, 'assets/images/mark-silhouette.svg'));
  writeAsset(
    'assets/images/notification-icon.png',
    await silhouette.resize(NOTIFICATION_ICON_SIZE_PX).png().toBuffer(),
  );
};

void generateIcons();
