import { useState } from 'react';
import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import Strip from '../ui/Strip';

const NOTES_A_STEP = 20;

function AnonymousNotes({ notes, minGroup }) {
    const [shown, setShown] = useState(NOTES_A_STEP);
    if (notes.length === 0)
        return (
            <Text color="secondary">
                {t('None to show. Notes appear after every {minGroup} anonymous answers.', { minGroup })}
            </Text>
        );
    return (
        <>
            {notes.slice(0, shown).map((note, index) => (
                <Strip key={index} tone="neutral" icon="quote-left" text={note} />
            ))}
            {notes.length > shown && (
                <ActionButton
                    small
                    kind="plain"
                    title={t('Show more')}
                    onPress={() => setShown(shown + NOTES_A_STEP)}
                />
            )}
        </>
    );
}

export default AnonymousNotes;
