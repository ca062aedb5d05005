import { useState } from 'react';
import { EVERYONE } from '../../../../../rules/audiences';
import { audienceFieldsOf } from '../../../../../rules/posts';
import { useLanguages } from '../../../hooks/useLanguages';
import { useSearch } from '../../../hooks/useSearch';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { useAudienceMembersQuery } from '../../../services/units.service';
import ChoiceField from '../../common/ChoiceField';
import Text from '../../common/Text';
import LocalMedia from '../../media/LocalMedia';
import MediaGrid from '../../media/MediaGrid';
import PeopleFound from '../../people/PeopleFound';
import Card from '../../ui/Card';
import Strip from '../../ui/Strip';
import AttachmentRow from '../AttachmentRow';
import Byline from '../Byline';
import PostTags from '../PostTags';
import Reading from '../Reading';
import { useReading } from '../useReading';
import { useAudienceLanguages } from './useAudienceLanguages';
import { shownWordsOf } from './wordValues';

function Members({ audience, onChoose }) {
    const { q, box } = useSearch();
    const query = useAudienceMembersQuery({ audience, permission: 'announce', q, limit: 5 });
    return <PeopleFound box={box} query={query} onChoose={onChoose} />;
}

/** The card as a reader of `code` gets it, who is told no names or groups of its audience. */
function ReaderCard({ author, code, values: { kept, media, pdfs, audience, ...values } }) {
    const reading = useReading(shownWordsOf(values), code);
    const tagged = {
        ...values,
        ...audienceFieldsOf(audience),
        audienceHasGroups: Boolean(audience.groupIds),
        audienceNameCount: audience.employeeIds?.length,
        endsAt: null,
    };
    const isBlank = !reading.words.title && !reading.words.text;
    return (
        <Card edge="primary">
            <Byline author={author} />
            <PostTags post={tagged} />
            {isBlank ? (
                <Text color="secondary">{t('Your message appears here.')}</Text>
            ) : (
                <Reading reading={reading} />
            )}
            <MediaGrid items={kept.filter(({ kind }) => kind)} />
            <LocalMedia files={media} />
            {[...kept.filter(({ kind }) => !kind), ...pdfs].map((file) => (
                <AttachmentRow key={file.fileId ?? file.id} file={file} />
            ))}
        </Card>
    );
}

/**
 * What the form's `values` would show a chosen person of their audience, or else a reader of `language`.
 * `post` is the one being edited, if any.
 */
function Preview({ post, values, language }) {
    const { employee } = useSession();
    const { audience } = values;
    const [chosen, setChosen] = useState(null);
    const person = chosen?.audience === audience ? chosen.person : null;
    const personsCode = useAudienceLanguages(person && { ...EVERYONE, employeeIds: [person.id] })?.[0]?.code;
    const code = personsCode ?? language ?? values.language;
    const { name } = useLanguages().find((one) => one.code === code) ?? { name: code };
    const isMissing = code !== values.language && !values.translations[code]?.text;
    const choose = (close) => (one) => {
        setChosen({ audience, person: one });
        close();
    };
    return (
        <>
            <ChoiceField
                label={t('As seen by')}
                text={person?.fullName}
                placeholder={t('Anyone')}
                hint={t('Language: {language}', { language: name })}
            >
                {(close) => <Members audience={audience} onChoose={choose(close)} />}
            </ChoiceField>
            {isMissing && (
                <Strip tone="warning" text={t('Anyone whose language is missing gets the original.')} />
            )}
            <ReaderCard key={code} author={post?.author ?? employee} code={code} values={values} />
        </>
    );
}

export default Preview;
