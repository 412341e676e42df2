import {
  onCall,
  onRequest,
  type CallableFunction,
  type HttpsFunction,
  type HttpsOptions,
} from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { FunctionName, Returns } from '../../domain/api';
import { deleteAccount, getAccount, saveProfile } from './account/account';
import { deleteContact, saveContact } from './account/contacts';
import { sendTestText } from './account/testText';
import { deleteWatercraft, getWatercraftPhoto, saveWatercraft } from './account/watercraft';
import { healthProblems } from './alerts/health';
import { sweep } from './alerts/sweep';
import { answer, forAnyone, forOwner, type Handler } from './callable';
import type { Dependencies } from './dependencies';
import { requestCode, verifyCode } from './signIn/codes';
import { endTrip } from './trips/ending';
import { fileTrip } from './trips/filing';
import { deleteTrip, getTrip, listTrips } from './trips/history';
import { loadSharedPhoto, loadSharedTrip } from './trips/shared';
import { extendTrip, uploadPoints } from './trips/underway';
import { createTripViewHandler } from './tripView/handler';

type Callable<Answer> = CallableFunction<unknown, Promise<Answer>>;

type Functions = { [Name in FunctionName]: Callable<Returns<Name>> } & {
  sweep: ScheduleFunction;
  getTripView: HttpsFunction;
  health: HttpsFunction;
};

const USUAL = { region: 'us-central1', memory: '512MiB' } as const;

/** A photo takes far more memory while it is decoded than its 5 MB. */
const FOR_PHOTOS = { ...USUAL, memory: '1GiB', concurrency: 4 } as const;

const EVERY_MINUTE = {
  ...USUAL,
  schedule: '* * * * *',
  memory: '1GiB',
  timeoutSeconds: 90,
} as const;

/** `connect` runs once, on first use: a deploy loads the functions before their settings exist. */
export function createFunctions(connect: () => Dependencies): Functions {
  let connected: Dependencies | undefined;
  const dependencies = (): Dependencies => (connected ??= connect());

  function callable<Answer>(
    handler: Handler<Answer>,
    options: HttpsOptions = USUAL,
  ): Callable<Answer> {
    return onCall(options, request => answer(handler, dependencies(), request));
  }

  return {
    requestCode: callable(forAnyone(requestCode)),
    verifyCode: callable(forAnyone(verifyCode)),

    getAccount: callable(forOwner(getAccount)),
    saveProfile: callable(forOwner(saveProfile)),
    saveWatercraft: callable(forOwner(saveWatercraft), FOR_PHOTOS),
    getWatercraftPhoto: callable(forOwner(getWatercraftPhoto)),
    deleteWatercraft: callable(forOwner(deleteWatercraft)),
    saveContact: callable(forOwner(saveContact)),
    deleteContact: callable(forOwner(deleteContact)),
    sendTestText: callable(forOwner(sendTestText)),
    deleteAccount: callable(forOwner(deleteAccount)),

    fileTrip: callable(forOwner(fileTrip)),
    uploadPoints: callable(forOwner(uploadPoints)),
    extendTrip: callable(forOwner(extendTrip)),
    endTrip: callable(forOwner(endTrip)),
    listTrips: callable(forOwner(listTrips)),
    getTrip: callable(forOwner(getTrip)),
    deleteTrip: callable(forOwner(deleteTrip)),

    sweep: onSchedule(EVERY_MINUTE, () => sweep(dependencies())),

    getTripView: onRequest(USUAL, (request, response) => {
      const { clock, siteUrl, mapboxToken } = dependencies();
      return createTripViewHandler({
        loadTrip: token => loadSharedTrip(dependencies(), token),
        loadPhoto: token => loadSharedPhoto(dependencies(), token),
        clock,
        siteUrl,
        mapboxToken,
      })(request, response);
    }),

    health: onRequest(USUAL, async (_request, response) => {
      const problems = await healthProblems(dependencies());
      const ok = problems.length === 0;
      response.set('Cache-Control', 'no-store');
      response.status(ok ? 200 : 503).json({ ok, problems });
    }),
  };
}
