import { StyleSheet, Text as Span, View } from 'react-native';
import { textOfBlocks } from '../../../../rules/text';
import { useTheme } from '../../theme/themed';
import { space } from '../../theme/tokens';
import { Link, Linked } from '../common/LinkedText';
import Text from '../common/Text';

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;

const Spans = ({ spans }) =>
    spans.map(({ text, bold, italic, href }, at) => (
        <Span key={at} style={[bold && styles.bold, italic && styles.italic]}>
            {href ? <Link href={href}>{text}</Link> : <Linked>{text}</Linked>}
        </Span>
    ));

function Block({ block: { kind, depth, marker, spans }, isTurned, ...props }) {
    const look =
        kind === 'heading'
            ? { variant: 'subtitle', role: 'heading', 'aria-level': 2 }
            : { variant: 'prose', color: 'label' };
    const words = (
        <Text
            own
            {...look}
            style={[kind === 'heading' && styles.bold, kind === 'item' && styles.itemWords]}
            {...props}
        >
            <Spans spans={spans} />
        </Text>
    );
    if (kind !== 'item') return words;
    return (
        <View style={[styles.item, isTurned && styles.turned]}>
            <View style={{ width: depth * space.xl }} />
            <Text center variant="prose" color="label" style={styles.marker}>
                {marker}
            </Text>
            {words}
        </View>
    );
}

/** The `blocks` of rules/markdown.js as native text. `lines` limits each of them. */
function FormattedText({ blocks, lines }) {
    const { isRtl } = useTheme();
    // A list in another script than the app's has its bullets on the other side.
    const isTurned = STARTS_RIGHT_TO_LEFT.test(textOfBlocks(blocks)) !== Boolean(isRtl);
    const follows = (at) =>
        at > 0 &&
        (blocks[at - 1].kind === 'heading' || (blocks[at].kind === 'item' && blocks[at - 1].kind === 'item')
            ? styles.close
            : styles.apart);
    return (
        <View>
            {blocks.map((block, at) => (
                <View key={at} style={follows(at)}>
                    <Block block={block} isTurned={isTurned} numberOfLines={lines} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bold: { fontWeight: '700' },
    italic: { fontStyle: 'italic' },
    item: { flexDirection: 'row', gap: 2 },
    turned: { flexDirection: 'row-reverse' },
    marker: { minWidth: 22 },
    itemWords: { flex: 1 },
    close: { marginTop: space.xs },
    apart: { marginTop: space.md },
});

export default FormattedText;
