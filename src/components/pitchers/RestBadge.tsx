import type { ReactElement } from 'react';

import type { RestStatus } from '@/domain/armCare/eligibility';
import { formatReadiness } from '@/domain/armCare/restLabels';

import { Badge } from '../common/Badge';

interface RestBadgeProps {
    status: RestStatus;
}

export function RestBadge({ status }: RestBadgeProps): ReactElement {
    return (
        <Badge
            label={formatReadiness(status)}
            tone={status.isReady ? 'success' : 'warning'}
            icon={status.isReady ? 'check' : 'sleep'}
        />
    );
}
