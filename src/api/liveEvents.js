import { createAction } from '@reduxjs/toolkit';

/** Dispatched for each WebSocket message. Its payload is a validated `LiveEvent`. */
export const liveEventReceived = createAction('liveEvents/received');
