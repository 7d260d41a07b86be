import type { StaffRole } from '@featherline/shared';

export const STAFF_ROLES: Record<StaffRole, { label: string; description: string }> = {
  owner: { label: 'Owner', description: 'Does everything, and chooses the staff.' },
  organiser: {
    label: 'Co-organiser',
    description:
      'Manages entries, draws, the schedule and results, and sees entrants’ details. Can’t change the staff or delete the tournament.',
  },
  scorer: { label: 'Scorer', description: 'Enters scores. Sees no entries or personal details.' },
};
