import { useEffect, useState } from 'react';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/hooks/useServices';
import { purchasePremium, restorePremium, STORE_OUTCOME_MESSAGES, type StoreOutcome } from '@/state/entitlement/entitlementThunks';
import { useAppDispatch } from '@/state/hooks';

type Product = { status: 'loading' | 'unavailable' } | { status: 'ready'; price: string };
type StoreRequest = 'purchase' | 'restore';

export interface PaywallState {
    product: Product;
    activeRequest: StoreRequest | null;
    message: string | null;
    sendRequest: (request: StoreRequest) => void;
    reloadProduct: () => void;
}

export function usePaywall(): PaywallState {
    const dispatch = useAppDispatch();
    const { billing } = useServices();
    const { runTask } = useExclusiveTask();
    const [product, setProduct] = useState<Product>({ status: 'loading' });
    const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
    const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

    useEffect(() => {
        if (product.status !== 'loading') return;
        billing.getProduct().then(
            ({ price }) => setProduct({ status: 'ready', price }),
            () => {
                setProduct({ status: 'unavailable' });
                setOutcome('unavailable');
            },
        );
    }, [billing, product.status]);

    function sendRequest(request: StoreRequest): void {
        runTask(async () => {
            setOutcome(null);
            setActiveRequest(request);
            setOutcome(await dispatch(request === 'purchase' ? purchasePremium() : restorePremium()));
            setActiveRequest(null);
        });
    }

    function reloadProduct(): void {
        setOutcome(null);
        setProduct({ status: 'loading' });
    }

    return { product, activeRequest, message: outcome && STORE_OUTCOME_MESSAGES[outcome], sendRequest, reloadProduct };
}
