import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

export function ListDivider(): ReactElement {
    return <Divider bold />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card style={styles.group}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <ListDivider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: { gap: 0, paddingVertical: 0 },
});
