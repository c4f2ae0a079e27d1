import { type IconVariant, renderIcon } from './renderIcon';

const APP_ICON_PATH = 'assets/brand/app-icon.svg';
const NOTIFICATION_ICON_PATH = 'assets/brand/notification-icon.svg';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSET_CATALOG = 'ios/Dawncard/Images.xcassets';
const IOS_SCALES = [2, 3];

const LAUNCH_LOGO_SIZE = 160;
const LINE_ART = { sourcePath: APP_ICON_PATH, backgroundAttributes: { fill: 'none' } };

const VARIANTS = {
  iosAppIcon: { sourcePath: APP_ICON_PATH, canvasSize: 1024, artworkSize: 1024 },
  iosLaunchLogo: { ...LINE_ART, canvasSize: LAUNCH_LOGO_SIZE, artworkSize: LAUNCH_LOGO_SIZE },
  // The system splash screen scales its icon to 288 dp.
  androidLaunchLogo: { ...LINE_ART, canvasSize: 288, artworkSize: LAUNCH_LOGO_SIZE },
  // A launcher shows the central 72 dp of a 108 dp adaptive layer.
  androidForeground: { ...LINE_ART, canvasSize: 108, artworkSize: 72 },
  // Android 7 applies no mask, so this image has its own rounded corners.
  androidLegacyIcon: {
    sourcePath: APP_ICON_PATH,
    canvasSize: 48,
    artworkSize: 44,
    backgroundAttributes: { rx: '192' },
  },
  androidNotification: { sourcePath: NOTIFICATION_ICON_PATH, canvasSize: 24, artworkSize: 24 },
} satisfies Record<string, IconVariant>;

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
  renderIcon(VARIANTS.androidLegacyIcon, scale, `${mipmapDirectory}/ic_launcher.png`);
  renderIcon(VARIANTS.androidForeground, scale, `${mipmapDirectory}/ic_launcher_foreground.png`);
  renderIcon(VARIANTS.androidLaunchLogo, scale, `${drawableDirectory}/launch_logo.png`);
  renderIcon(VARIANTS.androidNotification, scale, `${drawableDirectory}/ic_notification.png`);
}

renderIcon(VARIANTS.iosAppIcon, 1, `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
for (const scale of IOS_SCALES) {
  const outputPath = `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
  renderIcon(VARIANTS.iosLaunchLogo, scale, outputPath);
}
