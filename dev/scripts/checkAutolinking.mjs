// Fails when a dependency with native code would not be linked into a native project.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function runAutolinking(command, platform) {
  return JSON.parse(
    execSync(`npx expo-modules-autolinking ${command} --platform ${platform} --json`),
  );
}

execSync('npx expo-modules-autolinking verify', { stdio: 'inherit' });

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

for (const [platform, expoPlatform] of Object.entries({ android: 'android', ios: 'apple' })) {
  const linkedPackages = [
    ...runAutolinking('resolve', expoPlatform).modules.map(module => module.packageName),
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
  ];
  const unlinkedPackages = nativePackages.filter(name => !linkedPackages.includes(name));
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not linked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: all ${nativePackages.length} native dependencies are linked`);
}
