import {
  buildAppIconSvg,
  buildGradientDrawable,
  buildLogoDrawable,
  buildLogoSvg,
  COLORS,
} from './artwork.mjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sumleaf/Images.xcassets';

const APP_ICON_SCALE = 0.7;

// Android 7 has no adaptive icons and uses these bitmaps.
const LAUNCHER_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

export const DRAWABLES = Object.entries({
  ic_launcher_background: buildGradientDrawable(),
  // These two scales keep the leaf's tips inside the system's circular masks.
  ic_launcher_foreground: buildLogoDrawable({
    color: COLORS.white,
    scale: 0.44,
    sizeDp: 108,
  }),
  launch_logo: buildLogoDrawable({
    color: '@color/accent',
    scale: 0.42,
    sizeDp: 288,
  }),
  ic_notification: buildLogoDrawable({
    color: COLORS.white,
    scale: 1,
    sizeDp: 24,
  }),
}).map(([name, xml]) => ({
  path: `${ANDROID_RESOURCES}/drawable/${name}.xml`,
  xml,
}));

export const BITMAPS = [
  ...Object.entries(LAUNCHER_SIZES_PX).map(([density, sizePx]) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    svg: buildAppIconSvg({ scale: APP_ICON_SCALE, cornerRadiusPercent: 22 }),
    sizePx,
  })),
  {
    // The App Store needs an opaque square; iOS rounds the corners.
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    svg: buildAppIconSvg({ scale: APP_ICON_SCALE, cornerRadiusPercent: 0 }),
    sizePx: 1024,
  },
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon-dark.png`,
    svg: buildLogoSvg({ color: COLORS.darkAccent, scale: APP_ICON_SCALE }),
    sizePx: 1024,
  },
  ...Object.entries({
    logo: COLORS.accent,
    'logo-dark': COLORS.darkAccent,
  }).flatMap(([name, color]) =>
    [2, 3].map(pixelRatio => ({
      path: `${IOS_ASSETS}/LaunchLogo.imageset/${name}@${pixelRatio}x.png`,
      svg: buildLogoSvg({ color, scale: 1 }),
      sizePx: 120 * pixelRatio,
    })),
  ),
];
