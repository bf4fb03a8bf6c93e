import { importApi as api } from '@buriti/contracts/staff/imports';
import * as controller from '../../controllers/staff/imports';
import { parseImportUpload } from '../../middleware/parseImportUpload';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

export const importRoutes = [
  defineRoute(api.downloadTemplate, allowStaff('employer'), controller.downloadTemplate),
  defineRoute(api.previewImport, allowStaff(), controller.previewImport, parseImportUpload),
  defineRoute(api.applyImport, allowStaff(), controller.applyImport, parseImportUpload),
  defineRoute(api.downloadRefusals, allowStaff(), controller.downloadRefusals, parseImportUpload),
  defineRoute(api.previewEligibility, allowStaff('employer'), controller.previewImport, parseImportUpload),
  defineRoute(api.applyEligibility, allowStaff('employer'), controller.applyImport, parseImportUpload),
  defineRoute(
    api.downloadEligibilityRefusals,
    allowStaff('employer'),
    controller.downloadRefusals,
    parseImportUpload,
  ),
];
