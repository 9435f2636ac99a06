const IOS_BUILD_COMMAND = [
  'ENTRY_FILE=detox/entry/index.tsx xcodebuild',
  '-workspace ../ios/HandsFreePageTurner.xcworkspace -scheme HandsFreePageTurner',
  '-configuration Release -sdk iphonesimulator -derivedDataPath ../ios/build/detox',
].join(' ');

const ANDROID_BUILD_COMMAND = [
  'cd ../android && ENTRY_FILE=detox/entry/index.tsx ./gradlew',
  '--init-script ../detox/android/init.gradle :app:assembleRelease :app:assembleAndroidTest',
].join(' ');

module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' } },
  apps: {
    ios: {
      type: 'ios.app',
      build: IOS_BUILD_COMMAND,
      binaryPath:
        '../ios/build/detox/Build/Products/Release-iphonesimulator/HandsFreePageTurner.app',
    },
    android: {
      type: 'android.apk',
      build: ANDROID_BUILD_COMMAND,
      binaryPath: '../android/app/build/outputs/apk/release/app-release.apk',
    },
  },
  devices: {
    ios: { type: 'ios.simulator', device: { type: process.env.IOS_SIMULATOR ?? 'iPhone 17' } },
    android: {
      type: 'android.emulator',
      device: { avdName: process.env.ANDROID_AVD ?? 'Pixel_9' },
    },
  },
  configurations: {
    ios: { app: 'ios', device: 'ios' },
    android: { app: 'android', device: 'android' },
  },
};
