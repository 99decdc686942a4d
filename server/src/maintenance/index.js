import { BATCH_MINUTES } from '../../../rules/maintenance.js';
import { createAlerts } from './alerts.js';
import { personalMaintenance } from './personal.js';
import { maintenanceRoutes } from './routes.js';
import { createMaintenance } from './service.js';

export const maintenanceTopic = (parts) => {
  const alerts = createAlerts(parts);
  return {
    service: createMaintenance({ ...parts, alerts }),
    routes: maintenanceRoutes,
    personal: personalMaintenance,
    tasks: { sendMaintenanceBatches: alerts.sendBatches },
    schedule: { sendMaintenanceBatches: `*/${BATCH_MINUTES} * * * *` },
  };
};
