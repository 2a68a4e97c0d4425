import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { ErrorCode } from '@/domain/error-codes';
import { Refusal } from '@/domain/refusal';
import { FUNCTIONS_REGION } from '@/domain/region';

import { sendFile } from './download';
import { removeOrphans } from './sweep';
import { receiveFile } from './upload';
import { required, SIGNING_KEY } from '../core/settings';

const STATUS: Partial<Record<ErrorCode, number>> = {
  signedOut: 401,
  forbidden: 403,
  fileMissing: 404,
  fileTooLarge: 413,
};

/** `GET /media/PATH` sends a file, and `PUT /media/PATH` stores one. */
export const media = onRequest(
  {
    region: FUNCTIONS_REGION,
    cors: true,
    secrets: [SIGNING_KEY],
    memory: '1GiB',
    timeoutSeconds: 300,
  },
  async (request, response) => {
    required(SIGNING_KEY);
    const path = request.path.slice(1);
    try {
      if (request.method === 'GET' || request.method === 'HEAD') {
        await sendFile(path, request, response);
      } else if (request.method === 'PUT') {
        await receiveFile(path, request);
        response.status(204).end();
      } else {
        response.status(405).set('Allow', 'GET, HEAD, PUT').end();
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, values } = error;
      response.status(STATUS[code] ?? 400).json({ code, values });
    }
  },
);

export const sweepMedia = onSchedule(
  { region: FUNCTIONS_REGION, schedule: 'every day 01:00', timeoutSeconds: 540 },
  ({ scheduleTime }) => removeOrphans(new Date(scheduleTime)),
);
