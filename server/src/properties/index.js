import { createInvites } from './invites.js';
import { personalProperties } from './personal.js';
import { propertyRoutes } from './routes.js';
import { createProperties } from './service.js';

export const propertiesTopic = (parts) => {
  const properties = createProperties(parts);
  const invites = createInvites({ ...parts, properties });
  return {
    service: { ...properties, invites },
    routes: propertyRoutes,
    personal: personalProperties,
    tasks: { announceInvite: invites.announce, sweepInvites: invites.sweep },
    schedule: { sweepInvites: '50 * * * *' },
  };
};
