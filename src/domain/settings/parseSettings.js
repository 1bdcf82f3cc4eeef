import { z } from 'zod';
import { MAP_STYLES } from '../../constants/map';
import { VISIT_FILTERS } from '../catalog/storeStatus';

const optionalInstant = z.iso.datetime().nullable().catch(null);

const settingsSchema = z.object({
  mapStyle: z.enum(MAP_STYLES).catch('standard'),
  markerFilter: z.enum(VISIT_FILTERS).catch('all'),
  // An unreadable value may have been an opt-out.
  diagnosticsEnabled: z.boolean().catch(false),
  lastCamera: z
    .object({ lat: z.number(), lng: z.number(), zoom: z.number() })
    .nullable()
    .catch(null),
  lastBackupAt: optionalInstant,
  backupReminderDismissedAt: optionalInstant,
});

/** Parses the stored JSON, which is null on a fresh install. An invalid value gets its default. */
export function parseSettings(storedJson) {
  if (storedJson === null) return settingsSchema.parse({ diagnosticsEnabled: true });
  try {
    return settingsSchema.parse(JSON.parse(storedJson));
  } catch {
    return settingsSchema.parse({});
  }
}
