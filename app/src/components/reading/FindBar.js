import { StyleSheet } from 'react-native';
import { inContext } from '../../../../rules/find';
import { t } from '../../i18n';
import RoundButton from '../common/RoundButton';
import SearchBox from '../common/SearchBox';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { MatchInContext } from './Marked';

function answerOf({ isAnswered, count, index }) {
    if (!isAnswered) return t('Searching…');
    return count > 0
        ? t('Match {number, number} of {count, number}', { number: index + 1, count })
        : t('Nothing matches');
}

/** The words are quoted too, since neither a scan nor a phone's PDF viewer can have them marked. */
function Answer({ find }) {
    const { current, count, step } = find;
    return (
        <Stack row gap="none">
            <Stack fill gap="none" role="status" aria-live="polite">
                <Text variant="strong">{answerOf(find)}</Text>
                {current && (
                    <MatchInContext context={inContext(current.block.text, current)} style={styles.quote} />
                )}
            </Stack>
            <RoundButton
                bare
                icon="chevron-up"
                label={t('Previous match')}
                disabled={count === 0}
                onPress={() => step(-1)}
            />
            <RoundButton
                bare
                icon="chevron-down"
                label={t('Next match')}
                disabled={count === 0}
                onPress={() => step(1)}
            />
        </Stack>
    );
}

/** `find` is from `useFind`. */
const FindBar = ({ find, typed, onType, onClose }) => (
    <Stack gap="xs">
        <Stack row gap="xs">
            <RoundButton bare icon="arrow-left" label={t('Stop finding')} onPress={onClose} />
            <SearchBox
                label={t('Find in this document')}
                value={typed}
                autoFocus={!typed}
                blurOnSubmit={false}
                onChangeText={onType}
                onSubmitEditing={() => find.step(1)}
                onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
                style={styles.box}
            />
        </Stack>
        {Boolean(find.term) && <Answer find={find} />}
    </Stack>
);

// The quote keeps its room, so that the pages do not jump from match to match.
const styles = StyleSheet.create({ box: { flex: 1 }, quote: { minHeight: 32 } });

export default FindBar;
