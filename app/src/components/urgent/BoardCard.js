import { t } from '../../i18n';
import { factsLabel } from '../../i18n/formats';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import Tag from '../ui/Tag';
import { BOARD_LOOKS, PhoneButton, answerWordsOf } from './boardColumns';

/** One person of a roll call, on a phone. */
function BoardCard({ person, timeZone, onMarkSafe }) {
    const look = BOARD_LOOKS[person.standing];
    return (
        <Card edge={look.tone}>
            <Stack row>
                <Stack fill gap="none">
                    <Text variant="subtitle">{person.fullName}</Text>
                    <Text color="secondary">
                        {factsLabel([person.siteName, answerWordsOf(person, timeZone)])}
                    </Text>
                </Stack>
                <Tag {...look} />
            </Stack>
            {person.standing !== 'safe' && (
                <Stack row wrap gap="sm">
                    <PhoneButton kind="tinted" person={person} />
                    <ActionButton
                        small
                        kind="tinted"
                        tone="success"
                        title={t('Mark safe')}
                        label={factsLabel([t('Mark safe'), person.fullName])}
                        onPress={onMarkSafe}
                    />
                </Stack>
            )}
        </Card>
    );
}

export default BoardCard;
