import '../../services/payslips.service';
import { defineScreens } from '../routeTable';

defineScreens({});
