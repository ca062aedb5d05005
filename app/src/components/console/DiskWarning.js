import { t, worded } from '../../i18n';
import { useHealthQuery } from '../../services/console.service';
import Strip from '../ui/Strip';

const WARNINGS = worded(() => ({
    low: {
        tone: 'warning',
        text: t("The server's disk is nearly full. Ask whoever runs the server to make room."),
    },
    full: {
        tone: 'error',
        text: t(
            "The server's disk is full, so uploads are refused. Ask whoever runs the server to make room.",
        ),
    },
}));

function DiskWarning() {
    const warning = WARNINGS[useHealthQuery().data?.disk];
    return warning ? <Strip {...warning} /> : null;
}

export default DiskWarning;
