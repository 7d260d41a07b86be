import { createQueryClient, RealtimeConnection } from '@featherline/shared';

import { showToast } from '@/utils/feedback';

export const queryClient = createQueryClient((message) => showToast(message, 'danger'));
export const realtimeConnection = new RealtimeConnection(queryClient);
