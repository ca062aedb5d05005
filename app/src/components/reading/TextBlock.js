import { memo } from 'react';
import { findable, matchesIn } from '../../../../rules/find';
import { t, worded } from '../../i18n';
import { space, typeScale } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { Mark } from './Marked';

const LINE_HEIGHT = 1.5;

const LOOKS = {
    title: { variant: 'headline', role: 'heading', 'aria-level': 2 },
    heading: { variant: 'title', role: 'heading', 'aria-level': 2 },
    paragraph: { variant: 'prose' },
    item: { variant: 'prose' },
};

const LEFT_OUT = worded(() => ({
    table: { icon: 'table', title: t('See the table in the PDF') },
    picture: { icon: 'image', title: t('See the picture in the PDF') },
    scan: { icon: 'file-pdf', title: t('See this page in the PDF') },
}));

function withMarks(text, term, currentStart) {
    const matches = term ? matchesIn(findable(text), term) : [];
    const pieces = matches.flatMap(({ start, end }, at) => [
        text.slice(matches[at - 1]?.end ?? 0, start),
        <Mark key={start} isCurrent={start === currentStart}>
            {text.slice(start, end)}
        </Mark>,
    ]);
    return [...pieces, text.slice(matches.at(-1)?.end ?? 0)];
}

/** One block of a document's text. What cannot be reflowed leads to its `page` of the PDF. */
function TextBlock({ block: { kind, text, marker, depth }, page, scale, term, currentStart, onShowPdf }) {
    if (LEFT_OUT[kind])
        return <ActionButton small kind="tinted" {...LEFT_OUT[kind]} onPress={() => onShowPdf(page)} />;
    const fontSize = typeScale[LOOKS[kind].variant].fontSize * scale;
    const size = { fontSize, lineHeight: fontSize * LINE_HEIGHT };
    const words = (
        <Text own selectable {...LOOKS[kind]} style={size}>
            {withMarks(text, term, currentStart)}
        </Text>
    );
    if (kind !== 'item') return words;
    return (
        <Stack row gap="sm" style={{ alignItems: 'flex-start', paddingStart: depth * space.lg }}>
            <Text variant="prose" style={[size, { minWidth: fontSize }]}>
                {marker}
            </Text>
            <Stack fill>{words}</Stack>
        </Stack>
    );
}

export default memo(TextBlock);
