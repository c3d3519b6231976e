import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { deviceSharing } from './deviceSharing';
import type { BackButton, Billing, Display, FilePicker, HapticPattern, Services } from './types';

const HAPTIC_EFFECTS: Record<HapticPattern, () => Promise<void>> = {
    tap: () => impactAsync(ImpactFeedbackStyle.Light),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    alert: () => notificationAsync(NotificationFeedbackType.Error),
};

/** For an effect that a device may lack or refuse, and that scoring does not depend on. */
function ignoreRejection(effect: Promise<void>): void {
    effect.catch(() => undefined);
}

const display: Display = {
    setPortraitLock(isLocked) {
        ignoreRejection(lockAsync(isLocked ? OrientationLock.PORTRAIT_UP : OrientationLock.DEFAULT));
    },
    keepAwake() {
        const tag = randomUUID();
        ignoreRejection(activateKeepAwakeAsync(tag));
        return () => ignoreRejection(deactivateKeepAwake(tag));
    },
};

const backButton: BackButton = {
    interceptPress(handler) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handler();
            return true;
        });
        return () => subscription.remove();
    },
};

const filePicker: FilePicker = {
    async pickFile() {
        // No MIME type filter: mail and cloud apps often label a JSON file as text or as binary.
        const { result: file } = await File.pickFileAsync();
        return file && { sizeBytes: file.size, readText: () => file.text() };
    },
};

export function createDeviceServices(billing: Billing): Services {
    return {
        storage: AsyncStorage,
        billing,
        sharing: deviceSharing,
        filePicker,
        haptics: { playPattern: (pattern) => ignoreRejection(HAPTIC_EFFECTS[pattern]()) },
        display,
        backButton,
        announceMessage: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
        createId: randomUUID,
    };
}
