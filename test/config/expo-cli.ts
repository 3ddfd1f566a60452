import { execFileSync } from 'node:child_process';

type AppVariant = 'release' | 'development';

function runCommand(scriptName: string, commandArguments: string[], variant: AppVariant = 'release') {
  const output = execFileSync(
    process.execPath,
    [require.resolve(scriptName), ...commandArguments, '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

/** Runs the config plugins as prebuild does, and writes no files. */
export function introspectConfig(variant: AppVariant) {
  const config = runCommand('expo/bin/cli', ['config', '--type', 'introspect'], variant);
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, androidManifest: android.manifest.manifest };
}

export function listLinkedPackages(platform: 'apple' | 'android') {
  return runCommand('expo/bin/autolinking', ['resolve', '--platform', platform]).modules;
}
