import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { column, space } from '../../theme/tokens';

/** Scrolling content in the centred column. */
const Page = ({ onRefresh, style, ...props }) => (
    <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, style]}
        {...props}
    />
);

const styles = StyleSheet.create({
    content: { ...column, padding: space.lg, paddingBottom: space.xxl, gap: space.lg },
});

export default Page;
