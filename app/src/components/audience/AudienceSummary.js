import { useState } from 'react';
import { isEveryone } from '../../../../rules/audiences';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { eitherLabel } from '../../i18n/formats';
import { useAudienceMembersQuery } from '../../services/units.service';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import PeopleFound from '../people/PeopleFound';
import Strip from '../ui/Strip';
import { namesLabel, useAudiencePreview, useAudienceUnits } from './audienceWords';

/** Who an audience's units mean, by which of the three it has. */
const WHO = {
    '': () => '',
    sites: (units) => t('Everyone at {sites}.', units),
    departments: (units) => t('Everyone in {departments}.', units),
    groups: (units) => t('Everyone in {groups}.', units),
    'sites departments': (units) => t('Everyone in {departments} at {sites}.', units),
    'sites groups': (units) => t('Everyone in {groups} at {sites}.', units),
    'departments groups': (units) => t('Everyone in {departments} who is also in {groups}.', units),
    'sites departments groups': (units) =>
        t('Everyone in {departments} at {sites} who is also in {groups}.', units),
};

function sentencesOf(audience, units, { count, neverSignedIn, named }) {
    const given = Object.entries(units).filter(([, names]) => names.length > 0);
    const either = Object.fromEntries(given.map(([kind, names]) => [kind, eitherLabel(names)]));
    return [
        isEveryone(audience) ? t('Everyone in the company.') : WHO[Object.keys(either).join(' ')](either),
        named.length > 0 && t('By name: {names}.', { names: namesLabel(named) }),
        count === 0
            ? t('That is no one at present.')
            : t('That is {count, plural, one {# person} other {# people}}.', { count }),
        neverSignedIn > 0 &&
            t('{count, plural, one {# of them has} other {# of them have}} never signed in.', {
                count: neverSignedIn,
            }),
    ];
}

function Members({ audience, permission }) {
    const { q, box } = useSearch();
    return <PeopleFound box={box} query={useAudienceMembersQuery({ audience, permission, q })} />;
}

/** Says who an audience is, how many they are and how many have never signed in, with their names a tap away. */
function AudienceSummary({ audience, permission }) {
    const [isListed, setListed] = useState(false);
    const units = useAudienceUnits(audience);
    const { currentData: preview, error, isUninitialized } = useAudiencePreview(audience, permission);
    if (isUninitialized) return null;
    if (error) return <Strip tone="warning" text={error.message} />;
    if (!preview || !units) return <Strip icon="users" tone="neutral" text={t('Counting…')} />;
    if (!preview.isAllowed)
        return (
            <Strip
                tone="error"
                text={t('This goes past the sites and departments that you are responsible for.')}
            />
        );
    const toggle = (
        <ActionButton
            small
            kind="plain"
            title={isListed ? t('Hide') : t('Names')}
            label={isListed ? t('Hide their names') : t('Show their names')}
            onPress={() => setListed(!isListed)}
        />
    );
    return (
        <Stack>
            <Strip
                icon="users"
                tone={preview.count > 0 ? 'primary' : 'warning'}
                text={sentencesOf(audience, units, preview).filter(Boolean).join(' ')}
                action={preview.count > 0 && toggle}
            />
            {isListed && <Members audience={audience} permission={permission} />}
        </Stack>
    );
}

export default AudienceSummary;
