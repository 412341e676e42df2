// Renders every icon and launch picture of both apps from icon.svg: `npm run icons`.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

/** The part of the drawing to show, and CSS that hides or reveals its layers. */
interface Cut {
  viewBox: string;
  css: string;
}

const SOURCE = readFileSync('scripts/phone/icon.svg', 'utf8');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/DueAshore/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Android masks off the outer third of an adaptive icon and of a launch mark. */
const WITH_BLEED = '-256 -256 1536 1536';
const LAUNCH_MARK_POINTS = 288;

const TILE: Cut = { viewBox: '0 0 1024 1024', css: '' };
const FOREGROUND: Cut = { viewBox: WITH_BLEED, css: '#sky { display: none }' };
const MARK: Cut = {
  viewBox: WITH_BLEED,
  css: '#sky, #sea { display: none } #ripple { display: inline }',
};
const ANCHOR: Cut = { viewBox: '182 96 660 660', css: '#sky, #sea { display: none }' };

function draw({ viewBox, css }: Cut, pixels: number): Sharp {
  const opening = `viewBox="${viewBox}" width="${pixels}" height="${pixels}"><style>${css}</style>`;
  return sharp(Buffer.from(SOURCE.replace(/viewBox="[^"]*">/, opening)));
}

function save(path: string, picture: Sharp): void {
  mkdirSync(dirname(path), { recursive: true });
  void picture.png({ compressionLevel: 9 }).toFile(path);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, draw(TILE, 48 * scale));
  save(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, draw(FOREGROUND, 108 * scale));
  save(`${ANDROID}/mipmap-${density}/ic_launcher_monochrome.png`, draw(MARK, 108 * scale));
  save(`${ANDROID}/drawable-${density}/ic_notification.png`, draw(ANCHOR, 24 * scale));
}
save(`${ANDROID}/drawable-xxhdpi/launch_mark.png`, draw(MARK, LAUNCH_MARK_POINTS * 3));

// The App Store refuses an icon that has an alpha channel.
save(`${IOS}/AppIcon.appiconset/AppIcon.png`, draw(TILE, 1024).removeAlpha());
save(`${IOS}/LaunchMark.imageset/LaunchMark@2x.png`, draw(MARK, LAUNCH_MARK_POINTS * 2));
save(`${IOS}/LaunchMark.imageset/LaunchMark@3x.png`, draw(MARK, LAUNCH_MARK_POINTS * 3));
