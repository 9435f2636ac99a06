import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, BackHandler } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { createStore } from '../../core/store';
import type {
  AppVisibility,
  BackButton,
  Connectivity,
  Haptics,
  InstanceLock,
  WakeLock,
} from '../../ports/device';

export function createBackButton(): BackButton {
  return {
    subscribe(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}

export function createHaptics(): Haptics {
  // By default the library skips the tick while the ringer is silent, which it is on stage.
  return {
    playTick: () => HapticFeedback.trigger('impactLight', { ignoreAndroidSystemSettings: true }),
  };
}

export function createWakeLock(): WakeLock {
  return { acquire: activateKeepAwake, release: deactivateKeepAwake };
}

export function createAppVisibility(): AppVisibility {
  // An 'inactive' iOS app is still on screen, for example under the camera permission prompt.
  const isVisible = createStore(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isVisible.setState(state !== 'background'));
  return isVisible;
}

export function createConnectivity(): Connectivity {
  // The default reachability check sends requests to a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isConnected = createStore(true);
  NetInfo.addEventListener((state) => isConnected.setState(state.isConnected !== false));
  return isConnected;
}

/** A phone runs at most one process of the app. */
export function createInstanceLock(): InstanceLock {
  return { tryAcquire: () => Promise.resolve(true), waitAndAcquire: () => Promise.resolve() };
}
