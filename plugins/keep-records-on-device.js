// Both platforms copy an app's files to the cloud, or to a new phone, unless told not to.
const { mkdir, writeFile } = require('node:fs/promises');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

const LAUNCH_END = '    return super.application(application, didFinishLaunchingWithOptions:';
const EXCLUDE_FROM_BACKUP = `    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var records = documents.appendingPathComponent("SQLite", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: records, withIntermediateDirectories: true)
      try? records.setResourceValues(values)
    }

`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml`;
      await mkdir(folder, { recursive: true });
      await writeFile(`${folder}/data_extraction_rules.xml`, EXTRACTION_RULES);
      return mod;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    $['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutICloudBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH_END))
      throw new Error('AppDelegate has no place to turn the backup off');
    if (!contents.includes(EXCLUDE_FROM_BACKUP)) {
      mod.modResults.contents = contents.replace(LAUNCH_END, EXCLUDE_FROM_BACKUP + LAUNCH_END);
    }
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest, withoutICloudBackup]);
