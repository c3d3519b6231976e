import type { ReactElement } from 'react';

import { MissingContent } from '@/components/layout/MissingContent';

export function NotFoundScreen(): ReactElement {
    return <MissingContent title="Page not found" message="This link doesn’t lead anywhere in Moundside." />;
}
