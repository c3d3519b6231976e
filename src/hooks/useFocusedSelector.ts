import { useIsFocused } from 'expo-router';

import { useAppSelector } from '@/state/hooks';
import type { RootState } from '@/state/store';

/** Like `useAppSelector`, but a covered screen keeps its last value, so that it does not render with each tap in Live Game. */
export function useFocusedSelector<Value>(
    selector: (state: RootState) => Value,
    isEqual: (a: unknown, b: unknown) => boolean = Object.is,
): Value {
    const isFocused = useIsFocused();
    return useAppSelector(selector, (previous, next) => !isFocused || isEqual(previous, next));
}
