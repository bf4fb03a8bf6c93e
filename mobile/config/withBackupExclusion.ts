import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// "SQLite" is expo-sqlite's default directory, and "referral-drafts" holds the pages of unsent referrals.
const EXCLUDE_FROM_BACKUP_SWIFT = `    for directoryName in ["SQLite", "referral-drafts"] {
      var directory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(resourceValues)
    }`;

/**
 * Keeps the database and drafts out of iOS backups, for which Expo has no API. The cache directory is not
 * backed up either, but iOS empties it when storage is low, which would lose vouchers and drafts.
 */
export const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws, and so fails the build, if a later template lacks the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'buriti-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
