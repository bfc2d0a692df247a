// Checks the values that the native projects must repeat from the JavaScript project.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { name as componentName } from '../app.json';
import { version } from '../package.json';

const PROJECT_DIRECTORY = join(__dirname, '..');
const XCODE_PROJECT = 'ios/Coilwatch.xcodeproj/project.pbxproj';
const FONT_FILE_NAMES = readdirSync(join(PROJECT_DIRECTORY, 'App/Assets/Fonts')).filter(fileName =>
  fileName.endsWith('.ttf'),
);

function readProjectFile(path) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

describe('native projects', () => {
  it('gives iOS the version in package.json', () => {
    const matches = readProjectFile(XCODE_PROJECT).matchAll(/MARKETING_VERSION = (.+);/g);
    expect([...matches].map(match => match[1])).toEqual([version, version]);
  });

  it.each(FONT_FILE_NAMES)('copies %s into the iOS app', fileName => {
    expect(readProjectFile(XCODE_PROJECT)).toContain(`/* ${fileName} in Resources */,`);
  });

  it.each([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf'])('registers %s on iOS', fileName => {
    expect(readProjectFile('ios/Coilwatch/Info.plist')).toContain(`<string>${fileName}</string>`);
  });

  it.each([
    ['android/app/src/main/java/com/coilwatch/app/MainActivity.kt', /ComponentName\(\).* = "(.+)"/],
    ['ios/Coilwatch/AppDelegate.swift', /withModuleName: "(.+)"/],
  ])('starts the component named in app.json from %s', (path, pattern) => {
    expect(readProjectFile(path).match(pattern)?.[1]).toBe(componentName);
  });
});
