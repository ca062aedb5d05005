// Each file declares one area's screens, and loads the services that must hear events from the start.
import './audit';
import './auth';
import './company';
import './confirmations';
import './documents';
import './feed';
import './inbox';
import './kiosk';
import './mail';
import './mood';
import './batches';
import './payslips';
import './people';
import './requests';
import './signatures';
import './retention';
import './urgent';
