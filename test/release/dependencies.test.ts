import { readFileSync } from 'node:fs';
import path from 'node:path';

import bundledVersions from 'expo/bundledNativeModules.json';
import semver from 'semver';

import lockfile from '../../package-lock.json';
import packageJson from '../../package.json';

test("every native module has the Expo SDK's version", () => {
  const mismatchedNames = Object.keys(packageJson.dependencies).filter(
    (name) =>
      name in bundledVersions &&
      !semver.satisfies(lockfile.packages[`node_modules/${name}`].version, bundledVersions[name]),
  );
  expect(mismatchedNames).toEqual([]);
});

test("React Native still declares RCTCxxBridge, which WatermelonDB's iOS source needs", () => {
  const headerPath = path.resolve(
    __dirname,
    '../../node_modules/react-native/React/Base/RCTBridge+Private.h',
  );
  expect(readFileSync(headerPath, 'utf8')).toContain('@interface RCTCxxBridge');
});
