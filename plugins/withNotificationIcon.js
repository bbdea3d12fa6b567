const { copyFile, mkdir } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// 96 px is 24 dp at xxxhdpi. Android scales it down for other screens.
const ICON_PATH = require.resolve('../assets/notification-icon.png');

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(directory, { recursive: true });
      await copyFile(ICON_PATH, join(directory, 'notification_icon.png'));
      return mod;
    },
  ]);
