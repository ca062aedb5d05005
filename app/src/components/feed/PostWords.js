import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { sizes } from '../../theme/tokens';
import LinkedText from '../common/LinkedText';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FormattedText from './FormattedText';

const FOLDED_LINES = 5;
const FOLDED_BLOCKS = 3;

/** A post's title, and its text or the `blocks` of a formatted one. With `onUnfold`, only its first lines show. */
const PostWords = ({ title, text, blocks, onUnfold }) => (
    <Stack gap="xs">
        {Boolean(title) && (
            <Text own variant="title">
                {title}
            </Text>
        )}
        {blocks ? (
            <FormattedText
                blocks={onUnfold ? blocks.slice(0, FOLDED_BLOCKS) : blocks}
                lines={onUnfold && FOLDED_BLOCKS}
            />
        ) : (
            <LinkedText variant="prose" color="label" numberOfLines={onUnfold && FOLDED_LINES}>
                {text}
            </LinkedText>
        )}
        {onUnfold && (
            <Touchable onPress={onUnfold} style={styles.more}>
                <Text variant="strong" color="primary">
                    {t('Read more')}
                </Text>
            </Touchable>
        )}
    </Stack>
);

const styles = StyleSheet.create({
    more: { minHeight: sizes.touch, marginVertical: -10, alignSelf: 'flex-start', justifyContent: 'center' },
});

export default PostWords;
