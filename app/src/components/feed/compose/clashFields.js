import { listTranslations } from '../../../../../rules/translations';
import { t } from '../../../i18n';
import { dayLabel, factsLabel, momentLabel } from '../../../i18n/formats';
import { useAudienceLabel } from '../../audience/audienceWords';
import { mailingLabel } from './MailField';

const AudienceLabel = ({ audience }) => useAudienceLabel(audience);

// No one should send words that they have not read, or send their words to people whom they did not choose.
const WORDS = ['title', 'text', 'translations', 'fileIds'];
const SENDING = ['audience', 'draft', 'publishAt'];

/** How `useEdit` shows each field of a post over which two people clash. */
export function clashFields(timeZone) {
    const moment = (none) => (instant) => (instant ? momentLabel(instant, timeZone) : none);
    return {
        title: { label: t('Title'), bearsOn: SENDING },
        text: { label: t('Message'), bearsOn: SENDING },
        translations: {
            label: t('Translations'),
            bearsOn: SENDING,
            show: (translations) => listTranslations(translations).map(factsLabel).join('\n\n') || t('None'),
        },
        endsAt: { label: t('Leaves the feed'), show: moment(t('Never')) },
        fileIds: {
            label: t('Files'),
            bearsOn: SENDING,
            show: (ids) => t('{count, plural, one {# file} other {# files}}', { count: ids.length }),
        },
        audience: {
            label: t('Audience'),
            bearsOn: [...WORDS, ...SENDING],
            show: (audience) => <AudienceLabel audience={audience} />,
        },
        pinnedUntil: { label: t('Pinned until'), show: moment(t('No end date')) },
        ackDueDay: { label: t('Due date'), show: (day) => (day ? dayLabel(day) : t('None')) },
        questions: {
            label: t('Questions'),
            show: (questions) => questions.map(({ text }) => text).join('\n') || t('None'),
        },
        mailing: { label: t('E-mail'), show: mailingLabel },
        publishAt: { label: t('Goes out'), show: moment(t('Now')) },
    };
}
