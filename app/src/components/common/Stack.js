import { View } from 'react-native';
import { space } from '../../theme/tokens';

/** Lays children out in a column, or a `row`, with a step of the spacing scale between them. */
const Stack = ({ row, gap = 'md', wrap, fill, center, style, ...props }) => (
    <View
        style={[
            { gap: space[gap] ?? 0 },
            row && { flexDirection: 'row' },
            (row || center) && { alignItems: 'center' },
            wrap && { flexWrap: 'wrap' },
            fill && { flex: 1, minWidth: 0 },
            style,
        ]}
        {...props}
    />
);

export default Stack;
