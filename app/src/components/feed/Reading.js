import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { sizes, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Strip from '../ui/Strip';
import PostWords from './PostWords';

/** The words of a `useReading`, with the switch between a translation and the original. */
const Reading = ({ reading: { words, language, toggle }, onUnfold }) => (
    <>
        <PostWords title={words.title} text={words.text} blocks={words.blocks} onUnfold={onUnfold} />
        {words.isOutdated && (
            <Strip tone="warning" text={t('The original has changed since this was translated.')} />
        )}
        {toggle && (
            <Touchable onPress={toggle} style={styles.toggle}>
                <Icon name="language" color="primary" />
                <Text variant="strong" color="primary">
                    {language ? t('Show the original') : t('Show the translation')}
                </Text>
            </Touchable>
        )}
    </>
);

const styles = StyleSheet.create({
    toggle: {
        minHeight: sizes.touch,
        marginVertical: -space.sm,
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
    },
});

export default Reading;
