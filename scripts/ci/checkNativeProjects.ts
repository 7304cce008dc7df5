import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { LANGUAGES } from '../../src/domain/settings';
import { runScript } from '../runScript';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/icons', 'assets/locales', 'modules', 'plugins'];

type ReadFile = (relativePath: string) => string;

function checkAndroidProject(readFile: ReadFile): void {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  // A library's manifest is merged in later, so absence is not enough.
  for (const name of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'TransportBackendDiscovery']) {
    assert(manifest.includes(`${name}" tools:node="remove"`), `The manifest does not remove ${name}.`);
  }
  assert(manifest.includes('android:allowBackup="false"'), 'The manifest allows cloud backup.');
}

function checkIosProject(readFile: ReadFile): void {
  assert(!readFile('ios/Studshelf/Info.plist').includes('Microphone'), 'Info.plist requests the microphone.');
  assert(
    !readFile('ios/Studshelf/Studshelf.entitlements').includes('aps-environment'),
    'The app has the push entitlement.',
  );
  for (const language of LANGUAGES) {
    const strings = readFile(`ios/Studshelf/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']) {
      assert(strings.includes(key), `${key} has no text for language "${language}".`);
    }
  }
}

// Prebuild runs in a copy, because it rewrites package.json and any existing native projects.
runScript(() => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'studshelf-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) fs.cpSync(input, path.join(directory, input), { recursive: true });
    fs.symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: directory, stdio: 'inherit' });
    const readFile: ReadFile = (relativePath) => fs.readFileSync(path.join(directory, relativePath), 'utf8');
    checkAndroidProject(readFile);
    checkIosProject(readFile);
    console.log(
      'The native projects have no microphone permission, push entitlement or Android cloud backup.',
    );
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
});
