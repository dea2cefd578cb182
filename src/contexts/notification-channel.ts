import { createContext } from 'react';
import { liveChannel } from '@/api/live-channel';

export const NotificationChannelContext = createContext(liveChannel);
