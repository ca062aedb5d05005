import { t } from '../../i18n';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { doneOf } from './shares';
import ShareBar from './ShareBar';

function summaryOf({ audience, seen, acknowledged }, requiresAck) {
    if (audience === 0) return t('No one is in the audience');
    return requiresAck
        ? t('{seen, number} of {audience, number} seen · {acknowledged, number} confirmed', {
              seen,
              audience,
              acknowledged,
          })
        : t('{seen, number} of {audience, number} seen', { seen, audience });
}

/** One bar and one line: how much of an audience has seen it, confirmed it, or been told in person. */
function ReachSummary({ counts, requiresAck }) {
    const { audience, seen, told = 0 } = counts;
    const done = doneOf(counts, requiresAck);
    const parts = [
        ...(requiresAck ? [[seen, 'primary']] : []),
        [done + told, 'cyan'],
        [done, requiresAck ? 'success' : 'primary'],
    ];
    const summary = summaryOf(counts, requiresAck);
    return (
        <Stack gap="xs">
            <ShareBar
                whole={audience}
                parts={told > 0 ? parts : parts.filter(([, tone]) => tone !== 'cyan')}
            />
            <Text variant="caption" color="secondary">
                {told > 0 ? t('{summary} · {told, number} told in person', { summary, told }) : summary}
            </Text>
        </Stack>
    );
}

export default ReachSummary;
