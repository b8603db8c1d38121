// Draws every icon from app/assets/logo.ts. Run it again when the logo changes.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { LOGO } from '../app/assets/logo';

const GREEN = '#08820e';
const LOGO_UNITS = 64;
const ANDROID = 'app/android/app/src/main/res';
const IOS = 'app/ios/PestWatch/Images.xcassets';
const LAUNCHER_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_LOGO_POINTS = 96;

function svg(margin: number, content: string): string {
  const side = LOGO_UNITS + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">${content}</svg>\n`;
}

const mark = (fill: string): string =>
  `<path fill="${fill}" fill-rule="evenodd" d="${LOGO.path}"/>`;

const tile = (cornerRadius: number): string =>
  svg(
    12,
    `<rect x="-12" y="-12" width="88" height="88" rx="${cornerRadius}" fill="${GREEN}"/>${mark('#fff')}`,
  );

const raster = (image: string, px: number) =>
  sharp(Buffer.from(image), { density: 1200 }).resize(px);

function vectorDrawable(dp: number, margin: number, fill: string): string {
  const side = LOGO_UNITS + 2 * margin;
  return `<!-- Drawn by scripts/nativeIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${LOGO.path}" />
    </group>
</vector>
`;
}

await Promise.all([
  writeFile('app/assets/icon.svg', tile(20)),
  // A launcher's mask may hide the outer third of an adaptive icon.
  writeFile(
    `${ANDROID}/drawable/ic_launcher_foreground.xml`,
    vectorDrawable(108, 36, '#ffffff'),
  ),
  writeFile(
    `${ANDROID}/drawable/ic_notification.xml`,
    vectorDrawable(24, 2, '#ffffff'),
  ),
  writeFile(
    `${ANDROID}/drawable/launch_logo.xml`,
    vectorDrawable(LAUNCH_LOGO_POINTS, 0, GREEN),
  ),
  ...Object.entries(LAUNCHER_PX).map(([density, px]) =>
    raster(tile(20), px).toFile(`${ANDROID}/mipmap-${density}/ic_launcher.png`),
  ),
  // The browser build's install manifest. The logo stays inside a mask's safe circle.
  ...[192, 512].map(px =>
    raster(tile(0), px)
      .png({ palette: true })
      .toFile(`app/web/public/icon-${px}.png`),
  ),
  // The App Store refuses an icon with an alpha channel.
  raster(tile(0), 1024)
    .removeAlpha()
    .toFile(`${IOS}/AppIcon.appiconset/icon.png`),
  ...[2, 3].map(scale =>
    raster(svg(0, mark(GREEN)), LAUNCH_LOGO_POINTS * scale).toFile(
      `${IOS}/LaunchLogo.imageset/logo@${scale}x.png`,
    ),
  ),
]);
