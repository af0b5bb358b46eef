/** Generates the Android and iOS projects in a temporary copy and checks what they declare. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from './python';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets'];
const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'WRITE_EXTERNAL_STORAGE',
];

function listGrantedPermissions(manifest: string): string[] {
  return [...manifest.matchAll(/<uses-permission [^>]*android\.permission\.(\w+)[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => String(name));
}

function evaluateRules(manifest: string, infoPlist: string): Record<string, boolean> {
  const permissions = listGrantedPermissions(manifest);
  return {
    [`Android requests only ${ALLOWED_PERMISSIONS.join(', ')} (found ${permissions.join(', ')})`]:
      permissions.every((name) => ALLOWED_PERMISSIONS.includes(name)),
    'Android removes RECORD_AUDIO': /RECORD_AUDIO"[^>]*tools:node="remove"/.test(manifest),
    'Android can query WhatsApp': manifest.includes('<package android:name="com.whatsapp"'),
    'Android can query WhatsApp Business': manifest.includes('"com.whatsapp.w4b"'),
    'Android refuses cleartext HTTP': !manifest.includes('usesCleartextTraffic="true"'),
    'iOS explains its use of the camera': infoPlist.includes('NSCameraUsageDescription'),
    'iOS does not ask for the microphone': !infoPlist.includes('NSMicrophoneUsageDescription'),
    'iOS can query WhatsApp': infoPlist.includes('<string>whatsapp</string>'),
    'iOS refuses cleartext HTTP': !/NSAllowsArbitraryLoads<\/key>\s*<true/.test(infoPlist),
  };
}

const directory = mkdtempSync(join(tmpdir(), 'baagmitra-prebuild-'));
try {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, name), join(directory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });

  const rules = evaluateRules(
    readFileSync(join(directory, 'android/app/src/main/AndroidManifest.xml'), 'utf8'),
    readFileSync(join(directory, 'ios/Baagmitra/Info.plist'), 'utf8'),
  );
  for (const [rule, isMet] of Object.entries(rules)) {
    console.log(`${isMet ? 'pass' : 'FAIL'}  ${rule}`);
    if (!isMet) process.exitCode = 1;
  }
} finally {
  rmSync(directory, { recursive: true, force: true });
}
