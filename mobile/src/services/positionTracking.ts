import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device, Position } from '../adapters/types';
import { i18n } from '../locales/i18n';

import { ApiError } from './apiError';
import { buildAuthorization, httpClient } from './httpClient';
import { readSession } from './sessionStorage';

const TRACKED_IDS_KEY = 'trackedDeliveryIds';

/** The delivery has ended, or is no longer this session's. */
const REFUSAL_STATUSES = [401, 403, 404, 409];

async function readTrackedIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(TRACKED_IDS_KEY)) ?? '[]');
}

/** Stores the ids, because the system can run the task in a process where the app never mounts. */
export async function startTracking(device: Device, deliveryIds: string[]): Promise<void> {
  await AsyncStorage.setItem(TRACKED_IDS_KEY, JSON.stringify(deliveryIds));
  await device.backgroundLocation.start({
    title: i18n.t('shell.locationSharing.noticeTitle'),
    body: i18n.t('shell.locationSharing.noticeBody'),
  });
}

export async function stopTracking(device: Device): Promise<void> {
  await AsyncStorage.removeItem(TRACKED_IDS_KEY);
  await device.backgroundLocation.stop();
}

/** Returns false when the server refuses positions for the delivery. A lost one is not resent. */
async function sendPosition(id: string, position: Position, token: string): Promise<boolean> {
  try {
    const headers = { Authorization: buildAuthorization(token) };
    await httpClient.post(`/deliveries/${id}/position`, position, { headers });
    return true;
  } catch (error) {
    return !(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status ?? 0));
  }
}

/** The background task's handler. It stops the task once no tracked delivery accepts positions. */
export async function reportPosition(device: Device, position: Position): Promise<void> {
  const session = await readSession(device.secureStorage).catch(() => 'locked' as const);
  if (session === 'locked') return;
  if (!session) return stopTracking(device);

  const deliveryIds = await readTrackedIds();
  const isAcceptedList = await Promise.all(
    deliveryIds.map((id) => sendPosition(id, position, session.token)),
  );
  if (!isAcceptedList.includes(true)) await stopTracking(device);
}
