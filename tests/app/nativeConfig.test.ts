// The native projects' settings, as Expo's own tools work them out.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const ask = (command) =>
  JSON.parse(execFileSync('npx', command.split(' '), { cwd: join(__dirname, '../../app'), env }));

let ios, application;
beforeAll(() => {
  const { modResults } = ask('expo config --type introspect --json')._internal;
  ios = modResults.ios;
  [application] = modResults.android.manifest.manifest.application;
});

test('iOS gives a reason for the local network, and has no push entitlement', () => {
  expect(ios.infoPlist.NSLocalNetworkUsageDescription).toMatch(/server/);
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test("iOS links the app's own on-device check", () => {
  const { modules } = ask('expo-modules-autolinking resolve --platform apple --json');
  expect(JSON.stringify(modules)).toContain('"OnDeviceSpeechModule"');
});

test('Android has a notification icon', () => {
  expect(application['meta-data'].map(({ $ }) => $['android:name'])).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
});

test("Android transfers the journal's files to a new phone, and gives the cloud nothing", () => {
  const root = mkdtempSync(join(tmpdir(), 'android-'));
  const script = `require('./plugins/withTransferRules')({}).mods.android.dangerous({
    modRequest: { platformProjectRoot: process.argv[1] } })`;
  execFileSync(process.execPath, ['-e', script, root], { cwd: join(__dirname, '../../app') });
  const read = (folder, attribute) => {
    const name = application.$[`android:${attribute}`].replace('@xml/', '');
    return readFileSync(join(root, 'app/src/main/res', folder, `${name}.xml`), 'utf8');
  };
  const included = (xml) => xml.match(/<include[^>]*>/g) ?? [];

  const [cloud, transfer] = read('xml', 'dataExtractionRules').split('<device-transfer>');
  expect(cloud).toContain('<exclude domain="file" path="."/>');
  expect([included(cloud), included(transfer)]).toEqual([
    [],
    ['<include domain="file" path="."/>'],
  ]);
  expect(included(read('xml-v28', 'fullBackupContent'))).toEqual([
    '<include domain="file" path="." requireFlags="deviceToDeviceTransfer"/>',
  ]);
  expect(included(read('xml', 'fullBackupContent'))).toEqual([]);
  rmSync(root, { recursive: true });
});
