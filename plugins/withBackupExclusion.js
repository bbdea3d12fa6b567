const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-file-system has no call that sets this attribute. On a directory it also covers later contents.
const EXCLUDE_MEMBERS_DIRECTORY = `    var membersDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("members", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: membersDirectory, withIntermediateDirectories: true)
    try? membersDirectory.setResourceValues(resourceValues)`;

/** Excludes members' downloads, tracks and photos from iCloud backups, as AsyncStorage's data already is. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_MEMBERS_DIRECTORY,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
