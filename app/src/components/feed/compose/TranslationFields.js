import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { POST_TITLE_MAX } from '../../../../../rules/posts';
import { useLanguages } from '../../../hooks/useLanguages';
import { t } from '../../../i18n';
import { sizes, space } from '../../../theme/tokens';
import ActionButton from '../../common/ActionButton';
import Icon from '../../common/Icon';
import Labelled from '../../common/Labelled';
import Stack from '../../common/Stack';
import TextField from '../../common/TextField';
import FormLanguage from '../../form/FormLanguage';
import { useFormField } from '../../form/useFormField';
import Card from '../../ui/Card';
import { offer } from '../../ui/dialogs';
import MenuRow from '../../ui/MenuRow';
import Strip from '../../ui/Strip';
import Tag from '../../ui/Tag';
import FormMessage from './FormMessage';
import { useAudienceLanguages } from './useAudienceLanguages';
import { basisOf, isOutdated, isWritten } from './wordValues';

const BLANK = { title: '', text: '' };

const readersLabel = (count) =>
    t('{count, plural, one {# person reads} other {# people read}} this language', { count });

function markOf(translation, values) {
    if (!isWritten(translation)) return { label: t('Missing'), tone: 'warning' };
    if (isOutdated(translation, values)) return { label: t('Outdated'), tone: 'warning' };
    return { label: t('Translated'), tone: 'success' };
}

function Editor({ language, translation, values, onChange }) {
    const change = (words) => onChange({ ...translation, ...words, basis: basisOf(values) });
    const stillRight = (
        <ActionButton small kind="plain" title={t('Still correct')} onPress={() => change({})} />
    );
    return (
        <Stack>
            {isWritten(translation) && isOutdated(translation, values) && (
                <Strip
                    tone="warning"
                    text={t('The original has changed since this was translated.')}
                    action={stillRight}
                />
            )}
            <TextField
                label={t('Title: {language}', { language })}
                limit={POST_TITLE_MAX}
                value={translation.title}
                onChangeText={(title) => change({ title })}
            />
            <FormMessage
                label={t('Message: {language}', { language })}
                value={translation.text}
                onChange={(text) => change({ text })}
            />
            {isWritten(translation) && (
                <ActionButton
                    small
                    kind="plain"
                    tone="error"
                    title={t('Remove this translation')}
                    onPress={() => change(BLANK)}
                />
            )}
        </Stack>
    );
}

/** The languages that an announcement's audience reads, each with its translation. One is open at a time. */
function TranslationFields({ values, openCode, onOpen }) {
    const { value: translations, onChange, error } = useFormField('translations');
    const counts = useAudienceLanguages(values.audience);
    const [added, setAdded] = useState([]);
    const countOf = (code) => counts && (counts.find((one) => one.code === code)?.count ?? 0);
    const others = useLanguages().filter(({ code }) => code !== values.language);
    const isListed = ({ code }) => countOf(code) > 0 || translations[code] || added.includes(code);
    const listed = others.filter(isListed).sort((one, other) => countOf(other.code) - countOf(one.code));
    const unlisted = others.filter((one) => !isListed(one));
    function add(code) {
        setAdded([...added, code]);
        onOpen(code);
    }
    const choose = () =>
        offer(
            t('Add a language'),
            unlisted.map(({ code, name }) => ({ title: name, icon: 'language', run: () => add(code) })),
        );
    const row = ({ code, name }) => (
        <Stack key={code}>
            <MenuRow
                title={name}
                hint={counts && readersLabel(countOf(code))}
                aria-expanded={code === openCode}
                onPress={() => onOpen(code === openCode ? null : code)}
                style={styles.row}
                trailing={
                    <>
                        <Tag {...markOf(translations[code], values)} />
                        <Icon
                            name={code === openCode ? 'chevron-up' : 'chevron-down'}
                            size={13}
                            color="outline"
                        />
                    </>
                }
            />
            {code === openCode && (
                <Editor
                    language={name}
                    translation={translations[code] ?? BLANK}
                    values={values}
                    onChange={(one) => onChange({ ...translations, [code]: one })}
                />
            )}
        </Stack>
    );
    return (
        <Card>
            <FormLanguage
                name="language"
                label={t('Written in')}
                hint={counts && readersLabel(countOf(values.language))}
            />
            <Labelled
                label={t('Translations')}
                error={error}
                hint={t('Anyone whose language is missing gets the original.')}
            >
                {listed.map(row)}
                {unlisted.length > 0 && (
                    <ActionButton
                        small
                        kind="tinted"
                        icon="plus"
                        title={t('Add a language')}
                        onPress={choose}
                    />
                )}
            </Labelled>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

export default TranslationFields;
