import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { useLayout } from '@/hooks/useLayout';

import { usePaywall } from './usePaywall';

export function PurchaseActions(): ReactElement {
    const { product, activeRequest, message, sendRequest, reloadProduct } = usePaywall();
    const { isLandscapePhone } = useLayout();
    const flex = isLandscapePhone ? 1 : undefined;
    const isBuying = activeRequest === 'purchase';
    const isLoading = product.status === 'loading';
    return (
        <>
            {message !== null && <Callout icon="information" message={message} />}
            <View style={isLandscapePhone && styles.sideBySide}>
                {product.status === 'ready' ? (
                    <ActionButton
                        label={isBuying ? 'Buying…' : `Buy for ${product.price}`}
                        isBusy={isBuying}
                        flex={flex}
                        onPress={() => sendRequest('purchase')}
                        testID="paywall-buy"
                    />
                ) : (
                    <ActionButton
                        label={isLoading ? 'Getting the price…' : 'Try again'}
                        variant={isLoading ? 'secondary' : 'primary'}
                        isBusy={isLoading}
                        flex={flex}
                        onPress={reloadProduct}
                    />
                )}
                <ActionButton
                    label="Restore"
                    variant="plain"
                    isBusy={activeRequest === 'restore'}
                    flex={flex}
                    onPress={() => sendRequest('restore')}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flexDirection: 'row-reverse' },
});
