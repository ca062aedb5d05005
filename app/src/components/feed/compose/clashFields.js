import { counted } from '../../../../../rules/text';
import { dayLabel, momentLabel } from '../../../i18n/formats';
import { useAudienceLabel } from '../../audience/audienceWords';

const AudienceLabel = ({ audience }) => useAudienceLabel(audience);

// No one should send words that they have not read, or send their words to people whom they did not choose.
const WORDS = ['title', 'text', 'fileIds'];
const SENDING = ['audience', 'draft', 'publishAt'];

/** How `useEdit` shows each field of a post over which two people clash. */
export function clashFields(timeZone) {
    const moment = (none) => (instant) => (instant ? momentLabel(instant, timeZone) : none);
    return {
        title: { label: 'Title', bearsOn: SENDING },
        text: { label: 'Message', bearsOn: SENDING },
        fileIds: { label: 'Files', bearsOn: SENDING, show: (ids) => counted(ids.length, 'file') },
        audience: {
            label: 'Audience',
            bearsOn: [...WORDS, ...SENDING],
            show: (audience) => <AudienceLabel audience={audience} />,
        },
        pinnedUntil: { label: 'Pinned until', show: moment('No end date') },
        ackDueDay: { label: 'Due date', show: (day) => (day ? dayLabel(day) : 'None') },
        publishAt: { label: 'Goes out', show: moment('Now') },
    };
}
