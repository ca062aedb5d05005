import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { sizes } from '../../theme/tokens';
import LinkedText from '../common/LinkedText';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const FOLDED_LINES = 5;

/** A post's title and text. With `onUnfold`, only its first lines show. */
const PostWords = ({ title, text, onUnfold }) => (
    <Stack gap="xs">
        {Boolean(title) && (
            <Text own variant="title">
                {title}
            </Text>
        )}
        <LinkedText variant="prose" color="label" numberOfLines={onUnfold && FOLDED_LINES}>
            {text}
        </LinkedText>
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
