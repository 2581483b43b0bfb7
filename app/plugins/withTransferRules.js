// What Android may copy of the app's data. A cable or Wi-Fi transfer to a new phone takes the
// journal's files. Google's cloud gets nothing. Settings stay behind, because their `installId`
// would make the new phone trust the old one's photo ids, and secrets cannot be read elsewhere.
const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const NOTHING = DOMAINS.map((domain) => `<exclude domain="${domain}" path="."/>`).join('');

const FILES = {
  // Android 12 and later, where a section with no rules would take everything.
  'xml/transfer_rules.xml': `<data-extraction-rules>
  <cloud-backup>${NOTHING}</cloud-backup>
  <device-transfer><include domain="file" path="."/></device-transfer>
</data-extraction-rules>`,
  'xml-v28/backup_rules.xml': `<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer"/>
</full-backup-content>`,
  // Before Android 9, a rule cannot tell a transfer from the cloud.
  'xml/backup_rules.xml': `<full-backup-content>${NOTHING}</full-backup-content>`,
};

async function writeRules(config) {
  for (const [name, xml] of Object.entries(FILES)) {
    const path = join(config.modRequest.platformProjectRoot, 'app/src/main/res', name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/transfer_rules';
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
